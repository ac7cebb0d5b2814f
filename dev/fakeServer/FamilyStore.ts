import { randomUUID } from 'node:crypto';
import type { Family, Member, Row, TableName } from '../../src/api/types';
import { EMPTY_TABLES, TABLE_NAMES, type Table, type Tables } from '../../src/domain/tables';
import { TablesDraft } from '../../src/domain/TablesDraft';
import { RequestError } from './errors';

/** The last write to one row. If the row no longer exists, this is its tombstone. */
export interface RowVersion {
  table: TableName;
  id: string;
  revision: number;
  /** The only member who receives the row and its tombstone, or null if every member does. */
  privateToId: string | null;
}

const privateTableNames: TableName[] = ['vocab_words', 'word_reviews'];

function getPrivateToId(table: TableName, row: Row<TableName> | undefined): string | null {
  return privateTableNames.includes(table) && row && 'member_id' in row ? row.member_id : null;
}

/** One family's rows, and the revision at which each was last written. */
export class FamilyStore {
  readonly id = randomUUID();
  tables: Tables = EMPTY_TABLES;
  revision = 0;
  syncEpoch = randomUUID();
  /** Includes former members, who get their member back on rejoining. */
  readonly memberIdsByAccountId = new Map<string, string>();
  private readonly versions = new Map<string, RowVersion>();

  /** Applies `mutate` at the next revision. If it throws, nothing changes. */
  write(mutate: (draft: TablesDraft) => void): void {
    const draft = new TablesDraft(this.tables);
    mutate(draft);
    this.revision += 1;
    for (const table of TABLE_NAMES) {
      for (const [id, row] of draft.getChanges(table)) {
        const privateToId = getPrivateToId(table, row ?? this.findRow(table, id));
        this.versions.set(`${table}/${id}`, { table, id, revision: this.revision, privateToId });
      }
    }
    this.tables = draft.buildTables();
  }

  /** A write that changes what members may see, so that their next sync is a full one. */
  writeMembership(mutate: (draft: TablesDraft) => void): void {
    this.write(mutate);
    this.syncEpoch = randomUUID();
  }

  findRow<Name extends TableName>(name: Name, id: string): Row<Name> | undefined {
    const table: Table<Name> = this.tables[name];
    return table.get(id);
  }

  getRow<Name extends TableName>(name: Name, id: string): Row<Name> {
    const row = this.findRow(name, id);
    if (!row) {
      throw new RequestError('not_found', `${name} has no row with id ${id}`);
    }
    return row;
  }

  getFamily(): Family {
    return this.getRow('families', this.id);
  }

  findAccountMember(accountId: string): Member | undefined {
    const memberId = this.memberIdsByAccountId.get(accountId);
    return memberId === undefined ? undefined : this.findRow('members', memberId);
  }

  findVersion(name: TableName, id: string): RowVersion | undefined {
    return this.versions.get(`${name}/${id}`);
  }

  hasTombstone(name: TableName, id: string): boolean {
    return this.findVersion(name, id) !== undefined && !this.findRow(name, id);
  }

  listVersions(): RowVersion[] {
    return [...this.versions.values()];
  }
}
