import type { ApiClient } from '../../api/ApiClient';
import { UnreachableError } from '../../api/errors';
import type { operations } from '../../api/schema.generated';
import { parseJson, REQUEST_TIMEOUT_MS } from '../../api/transport';
import type { Schemas } from '../../api/types';
import type { FileStore } from '../../device/files';
import type { PickedFile } from '../../device/pickers';

export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;

/** The file is sent whole, so it gets one more request timeout for each of these. */
const BYTES_PER_TIMEOUT = 512 * 1024;

export type ImportReply = Schemas['ImportReply'];
export type ImportRefusal = Schemas['ImportRefusal'];
export type ImportSummary = Schemas['ImportSummary'];
export type DateOrder = NonNullable<
  operations['import_books']['parameters']['query']['date_order']
>;

export interface ImportRequest {
  file: PickedFile;
  memberId: string;
  /** Needed only after the refusal `ambiguous_dates`. */
  dateOrder?: DateOrder;
  isDryRun: boolean;
}

function createRefusal(cause: ImportRefusal['cause']): ImportReply {
  return { refusal: { cause, row_number: null, value: null }, summary: null };
}

function isImportReply(body: unknown): body is ImportReply {
  return typeof body === 'object' && body !== null && 'refusal' in body && 'summary' in body;
}

/** Refuses an empty or oversized file without sending it. Throws `ApiError` or `UnreachableError`. */
export async function importFile(
  api: ApiClient,
  files: FileStore,
  { file, memberId, dateOrder, isDryRun }: ImportRequest,
): Promise<ImportReply> {
  if (file.sizeBytes === 0) return createRefusal('no_rows');
  if (file.sizeBytes > MAX_IMPORT_BYTES) return createRefusal('too_large');

  const dateOrderQuery = dateOrder ? `&date_order=${dateOrder}` : '';
  const range = { offset: 0, length: file.sizeBytes };
  const { bodyText } = await api.sendTransfer({
    route: `/imports?member_id=${memberId}&dry_run=${isDryRun}${dateOrderQuery}`,
    // Aborting would not undo an import, so only the timeout ends the request.
    signal: new AbortController().signal,
    timeoutMs: REQUEST_TIMEOUT_MS * (1 + file.sizeBytes / BYTES_PER_TIMEOUT),
    send: (request) => files.uploadRange({ ...request, method: 'POST', path: file.path, range }),
  });
  const body = parseJson(bodyText);
  if (!isImportReply(body)) throw new UnreachableError('unexpected_reply');
  return body;
}

export function hasChanges(summary: ImportSummary): boolean {
  return summary.added_book_count + summary.status_count + summary.review_count > 0;
}
