import type { HttpClient, Reply } from '../../api/transport';
import type { TableName } from '../../api/types';
import type { TablesDraft } from '../../domain/TablesDraft';

/** A synced table, or something that a write changes and no table holds as a row. */
export type EntityType = TableName | 'shares' | 'track_orders';

export type EntityKey = `${EntityType}/${string}`;

export function getEntityKey(type: EntityType, id: string): EntityKey {
  return `${type}/${id}`;
}

/** Defines one type of queued write. Its payload is persisted, so its shape is a stored format. */
export interface WriteHandler<Payload> {
  /** `create` takes its dependent writes along when discarded; for `delete`, a 404 is success. */
  kind: 'create' | 'update' | 'delete';
  /** An urgent write is sent before all others, and no other write blocks it. */
  isUrgent?: boolean;
  /** A new write replaces the unsent writes of its type that have the same key. */
  getCoalescingKey?(payload: Payload): string;
  /** The row that the write changes, then the rows that it belongs to. */
  getEntityKeys(payload: Payload): [EntityKey, ...EntityKey[]];
  /** Shows the write's effect until the server confirms it. Must be idempotent. */
  applyWrite(draft: TablesDraft, payload: Payload): void;
  sendWrite(client: HttpClient, payload: Payload): Promise<Reply<unknown>>;
}

export type WriteHandlers<Payloads> = { [Type in keyof Payloads]: WriteHandler<Payloads[Type]> };
