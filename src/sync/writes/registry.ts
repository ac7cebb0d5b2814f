import { BOOK_HANDLERS, type BookPayloads } from './bookWrites';
import { MEMBER_HANDLERS, type MemberPayloads } from './memberWrites';
import { READING_HANDLERS, type ReadingPayloads } from './readingWrites';
import type { EntityKey, WriteHandler, WriteHandlers } from './types';

type Payloads = MemberPayloads & BookPayloads & ReadingPayloads;

const HANDLERS: WriteHandlers<Payloads> = {
  ...MEMBER_HANDLERS,
  ...BOOK_HANDLERS,
  ...READING_HANDLERS,
};

export type WriteType = keyof Payloads;

export type Write = { [Type in WriteType]: { type: Type } & Payloads[Type] }[WriteType];

export function isWriteType(type: string): type is WriteType {
  return type in HANDLERS;
}

export function getHandler(write: Write): WriteHandler<Write> {
  // The compiler cannot correlate `write.type` with the handler that it selects.
  return HANDLERS[write.type] as WriteHandler<Write>;
}

export function getEntityKeys(write: Write): [EntityKey, ...EntityKey[]] {
  return getHandler(write).getEntityKeys(write);
}
