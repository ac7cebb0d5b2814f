import { bookFormSchema, createBookFormInput } from '../../../src/domain/bookForm';
import { createLogFormSchema } from '../../../src/domain/logForm';

describe('bookFormSchema', () => {
  const input = { ...createBookFormInput(), title: 'Matilda' };

  test('a title alone is a book', () => {
    expect(bookFormSchema.parse(input)).toEqual({
      title: 'Matilda',
      authors: [],
      isbn: null,
      page_count: null,
      description: '',
      has_paper_copy: true,
    });
  });

  test('authors are split at English and Chinese separators', () => {
    const { authors } = bookFormSchema.parse({ ...input, authors: 'Roald Dahl, 曹雪芹、高鹗,' });
    expect(authors).toEqual(['Roald Dahl', '曹雪芹', '高鹗']);
  });

  test.each([
    ['authors', 'a'.repeat(121), 'too_long'],
    ['authors', 'a,'.repeat(11), 'too_many'],
    ['page_count', '12.5', 'invalid'],
  ])('refuses a bad %s field (%#)', (name, text, expectedCode) => {
    expect(bookFormSchema.safeParse({ ...input, [name]: text }).error?.issues).toMatchObject([
      { path: [name], message: expectedCode },
    ]);
  });
});

describe('createLogFormSchema', () => {
  const schema = createLogFormSchema(200, '2026-09-23');
  const input = { date: '2026-09-23', minutes: '25', unit: 'page', position: '' };

  test.each([
    [{}, { pages_to: null, progress_pct: null }],
    [{ position: '150' }, { pages_to: 150, progress_pct: null }],
    [
      { unit: 'percent', position: '0' },
      { pages_to: null, progress_pct: 0 },
    ],
  ])('reads the position of %j', (fields, expectedPosition) => {
    expect(schema.parse({ ...input, ...fields })).toMatchObject(expectedPosition);
  });

  test.each([
    [{ minutes: '' }, ['minutes']],
    [{ minutes: '601' }, ['minutes']],
    [{ position: '201' }, ['position']],
    [{ unit: 'percent', position: '101' }, ['position']],
    [{ date: '2026-09-24' }, ['date']],
    [{ minutes: '', position: 'x' }, ['minutes', 'position']],
  ])('refuses %j', (fields, expectedNames) => {
    const issues = schema.safeParse({ ...input, ...fields }).error?.issues;
    expect(issues?.map((issue) => issue.path[0])).toEqual(expectedNames);
  });
});
