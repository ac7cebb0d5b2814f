import { randomUUID } from 'node:crypto';
import { createBook, createFamily, signUp } from '../../dev/demo/apiActions';
import { uploadFile } from '../../dev/demo/contentActions';
import { buildEpub } from '../../dev/epub/buildEpub';
import { openOfflineDictionary } from '../../src/domain/lookup/offlineDictionary';
import { expectError, expectFieldErrors } from './support/assertions';
import { createAccount, createOwner, password } from './support/factories';
import { anonymous, server } from './support/http';

let account;

beforeAll(async () => {
  account = await createAccount();
});

async function lookUpForms(forms) {
  const { status, body } = await account.post('/dictionary/lookup', { forms });
  expect(status).toBe(200);
  return body.entries;
}

describe('POST /dictionary/lookup', () => {
  test('gives a Chinese word its reading, with a tone for each syllable', async () => {
    const syllables = [
      { pinyin: 'yín', tone: 2 },
      { pinyin: 'háng', tone: 2 },
    ];
    expect((await lookUpForms(['银行']))['银行']).toEqual([
      {
        headword: '银行',
        lang: 'zh',
        readings: [
          { pinyin: 'yín háng', tone: 2, syllables, definitions: expect.arrayContaining(['bank']) },
        ],
        senses: [],
        definition: expect.stringContaining('bank'),
      },
    ]);
  });

  test('gives an inflected English form its base word first', async () => {
    const { saw } = await lookUpForms(['saw']);
    expect(saw.map(({ headword }) => headword)).toEqual(['see', 'saw']);
  });

  test('omits a form without entries', async () => {
    expect(Object.keys(await lookUpForms(['rabbit', 'zzqqxxjj']))).toEqual(['rabbit']);
  });

  test('refuses more than 32 forms', async () => {
    const reply = await account.post('/dictionary/lookup', { forms: Array(33).fill('book') });
    expectFieldErrors(reply, { forms: 'too_many' });
  });

  test('needs an account', async () => {
    expectError(
      await anonymous.post('/dictionary/lookup', { forms: ['book'] }),
      401,
      'not_authenticated',
    );
  });
});

describe('GET /files/{file_id}/dictionary', () => {
  let owner;
  let fileId;

  beforeAll(async () => {
    const login = { email: `${randomUUID()}@reed.example`, password, displayName: 'Anna' };
    owner = await createFamily(await signUp(server, login), 'The Reeds');
    const bytes = buildEpub({
      chapters: [{ title: 'One', body: '<p>The rabbit ran. 去银行。</p>' }],
    });
    const bookId = await createBook(owner, { title: 'Errands' });
    fileId = await uploadFile(owner, bookId, { kind: 'epub', fileName: 'errands.epub', bytes });
  });

  test("has the same entries as a lookup for the book's words", async () => {
    const { data } = await owner.client.GET('/files/{file_id}/dictionary', {
      params: { path: { file_id: fileId } },
      parseAs: 'arrayBuffer',
    });
    const bytes = Buffer.from(data);
    const dictionary = await openOfflineDictionary({
      sizeBytes: bytes.length,
      readBase64: async ({ offset, length }) => bytes.toString('base64', offset, offset + length),
    });
    const forms = ['rabbit', 'ran', '银行', '行'];
    const entries = await dictionary.getEntries(forms);
    expect(Object.keys(entries)).toEqual(forms);
    expect(entries).toEqual(await lookUpForms(forms));
  });

  test("does not find another family's file", async () => {
    const otherOwner = await createOwner();
    expectError(await otherOwner.get(`/files/${fileId}/dictionary`), 404, 'not_found');
  });
});
