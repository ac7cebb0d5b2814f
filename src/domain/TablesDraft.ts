import type { Row, TableName } from '../api/types';
import { getRowsForBook, type BookTableName, type Table, type Tables } from './tables';

/** Changed rows by id. Null marks a removed row. */
export type TableChanges<Name extends TableName> = Map<string, Row<Name> | null>;

/** Collects changes over `base` without modifying it. Reads see the changes. */
export class TablesDraft {
  private readonly base: Tables;
  private readonly changes = new Map<TableName, TableChanges<TableName>>();

  constructor(base: Tables) {
    this.base = base;
  }

  getRow<Name extends TableName>(name: Name, id: string): Row<Name> | undefined {
    const changedRow = this.getChanges(name).get(id);
    if (changedRow === null) return undefined;
    return changedRow ?? this.base[name].get(id);
  }

  getRows<Name extends TableName>(name: Name): Row<Name>[] {
    const ids = new Set([...this.base[name].keys(), ...this.getChanges(name).keys()]);
    return [...ids].flatMap((id) => this.getRow(name, id) ?? []);
  }

  getRowsForBook<Name extends BookTableName>(name: Name, bookId: string): Row<Name>[] {
    const changes = this.getChanges(name);
    const baseTable: Table<Name> = this.base[name];
    const rows = getRowsForBook(baseTable, bookId).filter((row) => !changes.has(row.id));
    for (const row of changes.values()) {
      if (row?.book_id === bookId) rows.push(row);
    }
    return rows;
  }

  putRow<Name extends TableName>(name: Name, row: Row<Name>): void {
    this.getChanges(name).set(row.id, row);
  }

  removeRow(name: TableName, id: string): void {
    this.getChanges(name).set(id, null);
  }

  getChanges<Name extends TableName>(name: Name): TableChanges<Name> {
    let changes = this.changes.get(name);
    if (!changes) {
      changes = new Map();
      this.changes.set(name, changes);
    }
    return changes;
  }

  /** Returns `base` with the changes applied. An unchanged table keeps its identity. */
  buildTables(): Tables {
    let tables = this.base;
    for (const [name, changes] of this.changes) {
      if (changes.size === 0) continue;
      const table = new Map<string, Row<TableName>>(this.base[name]);
      for (const [id, row] of changes) {
        if (row) table.set(id, row);
        else table.delete(id);
      }
      tables = { ...tables, [name]: table };
    }
    return tables;
  }
}
