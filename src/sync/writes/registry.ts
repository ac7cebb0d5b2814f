import { BOOK_HANDLERS, type BookPayloads } from './bookWrites';
import { FILE_HANDLERS, type FilePayloads } from './fileWrites';
import { MEMBER_HANDLERS, type MemberPayloads } from './memberWrites';
import { READING_HANDLERS, type ReadingPayloads } from './readingWrites';
import { REVIEW_HANDLERS, type ReviewPayloads } from './reviewWrites';
import type { EntityKey, WriteHandler, WriteHandlers } from './types';
import { WORD_HANDLERS, type WordPayloads } from './wordWrites';

type Payloads = MemberPayloads &
  BookPayloads &
  FilePayloads &
  ReadingPayloads &
  ReviewPayloads &
  WordPayloads;

const HANDLERS: WriteHandlers<Payloads> = {
  ...MEMBER_HANDLERS,
  ...BOOK_HANDLERS,
  ...FILE_HANDLERS,
  ...READING_HANDLERS,
  ...REVIEW_HANDLERS,
  ...WORD_HANDLERS,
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
