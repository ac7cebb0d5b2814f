import moment from 'moment';
import {
  createApiClient,
  createBook,
  createFamily,
  createLog,
  fetchInviteCode,
  joinFamily,
  setInterests,
  setStatus,
  signUp,
  type ApiAccount,
  type ApiMember,
  type ServerAddress,
} from './apiActions';
import { demoFamilyName, demoInvitees, demoOwner, demoPassword, type DemoMember } from './members';
import { planLogs } from './planLogs';
import { seedContent } from './seedContent';
import { dateFormat, getWriteTime } from './writeTime';

export interface DemoFamilyOptions {
  /** Makes the e-mail addresses unique: `anna+TAG@reed.example`. */
  emailTag?: string;
  /** The date of the latest logs, `YYYY-MM-DD`. Defaults to this process's local date. */
  today?: string;
}

export interface DemoFamily {
  owner: ApiMember;
  /** The owner first. */
  members: ApiMember[];
  inviteCode: string;
  getBookId(title: string): string;
}

function signUpDemoMember(
  server: ServerAddress,
  { email, displayName }: DemoMember,
  emailTag: string | undefined,
): Promise<ApiAccount> {
  return signUp(server, {
    email: emailTag ? email.replace('@', `+${emailTag}@`) : email,
    password: demoPassword,
    displayName,
  });
}

/** Members add their books in turn, so that the shelf mixes them. Resolves with ids by title. */
async function seedBooks(members: Map<DemoMember, ApiMember>): Promise<Map<string, string>> {
  const additionsNewestFirst = [...members]
    .flatMap(([{ addedBooks }, member]) =>
      addedBooks.map((book, index) => ({ member, book, index })),
    )
    .sort((left, right) => left.index - right.index);

  const bookIdsByTitle = new Map<string, string>();
  for (const { member, book } of additionsNewestFirst.reverse()) {
    const { title, author, pageCount, description } = book;
    const fields = { title, authors: [author], page_count: pageCount, description };
    bookIdsByTitle.set(title, await createBook(member, fields));
  }
  return bookIdsByTitle;
}

async function seedReadings(
  member: ApiMember,
  demoMember: DemoMember,
  getBookId: DemoFamily['getBookId'],
  today: string,
): Promise<void> {
  for (const reading of demoMember.readings) {
    const bookId = getBookId(reading.book.title);
    for (const log of planLogs(demoMember, reading)) {
      await createLog(member, bookId, {
        ...getWriteTime(today, log.daysAgo),
        seconds: log.minutes * 60,
        pages_to: log.pagesTo,
      });
    }
    if (reading.isPaused) {
      const writeTime = getWriteTime(today, reading.lastDaysAgo);
      await setStatus(member, bookId, { ...writeTime, status: 'paused' });
    }
  }
}

/** Creates the Reed family, its shelf, ten weeks of logs and its other content through the API. */
export async function seedDemoFamily(
  server: ServerAddress,
  { emailTag, today = moment().format(dateFormat) }: DemoFamilyOptions = {},
): Promise<DemoFamily> {
  const ownerAccount = await signUpDemoMember(server, demoOwner, emailTag);
  const owner = await createFamily(ownerAccount, demoFamilyName);
  const inviteCode = await fetchInviteCode(owner);
  const members = new Map<DemoMember, ApiMember>([[demoOwner, owner]]);
  for (const invitee of demoInvitees) {
    const account = await signUpDemoMember(server, invitee, emailTag);
    members.set(invitee, await joinFamily(account, inviteCode));
  }

  for (const [demoMember, member] of members) {
    await setInterests(member, demoMember.interests);
  }
  const bookIdsByTitle = await seedBooks(members);

  function getBookId(title: string): string {
    const bookId = bookIdsByTitle.get(title);
    if (!bookId) {
      throw new Error(`The demo family has no book with title "${title}"`);
    }
    return bookId;
  }

  function getMember(email: string): ApiMember {
    const [, member] = [...members].find(([demoMember]) => demoMember.email === email) ?? [];
    if (!member) {
      throw new Error(`The demo family has no member with email "${email}"`);
    }
    return member;
  }

  await Promise.all([
    ...[...members].map(([demoMember, member]) =>
      seedReadings(member, demoMember, getBookId, today),
    ),
    seedContent({ owner, today, getMember, getBookId }),
  ]);
  return { owner, members: [...members.values()], inviteCode, getBookId };
}

/** Does nothing if the demo owner can already sign in. */
export async function seedDemoFamilyOnce(server: ServerAddress): Promise<void> {
  const { response } = await createApiClient(server).POST('/auth/signin', {
    body: { email: demoOwner.email, password: demoPassword },
  });
  if (response.status === 401) {
    console.log('Creating the demo family...');
    await seedDemoFamily(server);
  }
}
