import { randomUUID } from 'node:crypto';
import moment from 'moment';
import * as actions from '../../../dev/demo/apiActions';
import type { ApiAccount, ApiMember, Login } from '../../../dev/demo/apiActions';
import * as contentActions from '../../../dev/demo/contentActions';
import { seedDemoFamily, type DemoFamily } from '../../../dev/demo/seedDemoFamily';

/** A date in this process's time zone, which is also a device's default. */
export function getLocalDate(daysAgo = 0): string {
  return moment().subtract(daysAgo, 'days').format('YYYY-MM-DD');
}

/** An unused e-mail address and a valid password. */
export function createLogin(displayName = 'Anna Reed'): Login {
  const email = `reader-${randomUUID().slice(0, 8)}@reed.example`;
  return { email, password: 'lantern-by-the-window', displayName };
}

/** Arranges and inspects data on the real server, without the screens. */
export class TestApi {
  constructor(private readonly server: actions.ServerAddress) {}

  /** An account that has no family. */
  createAccount(displayName?: string): Promise<ApiAccount> {
    return actions.signUp(this.server, createLogin(displayName));
  }

  /** Creates a family, and resolves with its owner. */
  async createFamily({ ownerName = 'Anna Reed', name = 'The Reeds' } = {}): Promise<ApiMember> {
    return actions.createFamily(await this.createAccount(ownerName), name);
  }

  async addMember(owner: ApiMember, displayName = 'Tom Reed'): Promise<ApiMember> {
    const account = await this.createAccount(displayName);
    return actions.joinFamily(account, await actions.fetchInviteCode(owner));
  }

  createDemoFamily(): Promise<DemoFamily> {
    return seedDemoFamily(this.server, { emailTag: randomUUID().slice(0, 8) });
  }

  createBook = actions.createBook;
  setInterests = actions.setInterests;
  fetchInviteCode = actions.fetchInviteCode;
  fetchFamilyRows = actions.fetchFamilyRows;
  uploadFile = contentActions.uploadFile;
  saveReview = contentActions.saveReview;
  createExcerpt = contentActions.createExcerpt;
  publishShare = contentActions.publishShare;
  saveWord = contentActions.saveWord;
  createWordReview = contentActions.createWordReview;

  setStatus(
    member: ApiMember,
    bookId: string,
    fields: Omit<actions.StatusFields, 'date'> & { date?: string },
  ): Promise<void> {
    return actions.setStatus(member, bookId, { date: getLocalDate(), ...fields });
  }

  /** Defaults to 20 minutes today. */
  createLog(
    member: ApiMember,
    bookId: string,
    fields: Partial<actions.LogFields> = {},
  ): Promise<string> {
    return actions.createLog(member, bookId, { date: getLocalDate(), seconds: 1200, ...fields });
  }
}
