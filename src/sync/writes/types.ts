import type { HttpClient, Reply } from '../../api/transport';
import type { TableName } from '../../api/types';
import type { TablesDraft } from '../../domain/TablesDraft';

/** Identifies one row across tables. */
export type EntityKey = `${TableName}/${string}`;

export function getEntityKey(table: TableName, id: string): EntityKey {
  return `${table}/${id}`;
}

/** Defines one type of queued write. Its payload is persisted, so its shape is a stored format. */
export interface WriteHandler<Payload> {
  /** `create` takes its dependent writes along when discarded; for `delete`, a 404 is success. */
  kind: 'create' | 'update' | 'delete';
  /** The row that the write changes, then the rows that it belongs to. */
  getEntityKeys(payload: Payload): [EntityKey, ...EntityKey[]];
  /** Shows the write's effect until the server confirms it. Must be idempotent. */
  applyWrite(draft: TablesDraft, payload: Payload): void;
  sendWrite(client: HttpClient, payload: Payload): Promise<Reply<unknown>>;
}

export type WriteHandlers<Payloads> = { [Type in keyof Payloads]: WriteHandler<Payloads[Type]> };
