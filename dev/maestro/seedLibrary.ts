// Creates a family with two EPUBs on the development server, and prints its invite code. The
// reader's Maestro flows join it, because Maestro's HTTP client cannot send a binary body.
import { randomUUID } from 'node:crypto';
import { serverPort } from '../commands/ports';
import {
  createBook,
  createFamily,
  fetchInviteCode,
  signUp,
  type ApiMember,
} from '../demo/apiActions';
import { uploadFile } from '../demo/contentActions';
import { buildEpub } from '../epub/buildEpub';

const PARAGRAPH = '<p>The lamp was lit, the kettle sang, and the family sat down to read.</p>';
const NOVEL_BODY = `${PARAGRAPH.repeat(40)}<p>Finis.</p>`;
/** Large enough for a long press at fixed coordinates to hit it on any phone. */
const PRIMER_BODY = '<p style="margin: 0; font-size: 14em; text-align: center">行</p>';

async function createEpubBook(owner: ApiMember, title: string, body: string): Promise<void> {
  const bookId = await createBook(owner, { title });
  const bytes = buildEpub({ title, chapters: [{ title: 'One', body }] });
  await uploadFile(owner, bookId, { kind: 'epub', fileName: `${title}.epub`, bytes });
}

async function seedLibrary(): Promise<void> {
  const login = {
    email: `librarian-${randomUUID().slice(0, 8)}@reed.example`,
    password: randomUUID(),
    displayName: 'Anna Reed',
  };
  const account = await signUp({ url: `http://localhost:${serverPort}` }, login);
  const owner = await createFamily(account, 'The Reeds');
  await createEpubBook(owner, 'Short Novel', NOVEL_BODY);
  await createEpubBook(owner, 'Family Primer', PRIMER_BODY);
  console.log(await fetchInviteCode(owner));
}

void seedLibrary();
