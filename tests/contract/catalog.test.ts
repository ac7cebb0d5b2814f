import { expectError, expectFieldErrors } from './support/assertions';
import { createAccount, createOwner } from './support/factories';

let owner;

beforeAll(async () => {
  owner = await createOwner();
});

async function searchTitles(query) {
  const { status, body } = await owner.get(`/catalog/search?query=${encodeURIComponent(query)}`);
  expect(status).toBe(200);
  return body.entries.map(({ title }) => title);
}

describe('GET /catalog/search', () => {
  test.each([
    ['an exact title', 'matilda', 'Matilda'],
    ['prefixes of a title and an author', 'matil DAHL', 'Matilda'],
    ['a Chinese title', '西游记', '西游记'],
  ])('ranks the match for %s first', async (_name, query, expectedTitle) => {
    expect((await searchTitles(query))[0]).toBe(expectedTitle);
  });

  test('matches within a Chinese title', async () => {
    expect(await searchTitles('楼梦')).toContain('红楼梦');
  });

  test.each(['', 'zzqqxxjj'])('finds nothing for "%s"', async (query) => {
    expect(await searchTitles(query)).toEqual([]);
  });

  test('returns at most 20 entries', async () => {
    expect(await searchTitles('the')).toHaveLength(20);
  });

  test('refuses a query of over 300 characters', async () => {
    expectFieldErrors(await owner.get(`/catalog/search?query=${'x'.repeat(301)}`), {
      query: 'too_long',
    });
  });

  test('needs a family', async () => {
    const account = await createAccount();
    expectError(await account.get('/catalog/search?query=matilda'), 403, 'no_family');
  });
});

describe('GET /catalog/isbn/{isbn}', () => {
  test.each(['9780439064866', '0-439-06486-4'])('finds the entry for %s', async (isbn) => {
    expect((await owner.get(`/catalog/isbn/${isbn}`)).body).toEqual({
      id: expect.any(Number),
      title: 'Harry Potter and the Chamber of Secrets',
      authors: ['J. K. Rowling'],
      isbn: '9780439064866',
      page_count: null,
      published_year: 1998,
    });
  });

  test('does not find a valid ISBN that the catalog lacks', async () => {
    expectError(await owner.get('/catalog/isbn/9780306406157'), 404, 'not_found');
  });

  test('refuses a wrong check digit', async () => {
    expectFieldErrors(await owner.get('/catalog/isbn/9780439064867'), { isbn: 'invalid' });
  });
});
