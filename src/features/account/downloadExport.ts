import type { ApiClient } from '../../api/ApiClient';
import { UnreachableError } from '../../api/errors';
import type { SharedFile } from '../../device/sharing';
import type { Device } from '../../device/types';
import { getLocalDate } from '../../domain/localDate';
import { scheduleCleanup } from '../../state/deviceCleanup';

const EXPORT_DIRECTORY = 'exports';
const EXPORT_TIMEOUT_MS = 5 * 60_000;

export type ExportRequest = { kind: 'archive' } | { kind: 'words'; memberId: string };

function describeExport(request: ExportRequest, date: string): SharedFile & { route: string } {
  return request.kind === 'archive'
    ? {
        route: '/export',
        path: `${EXPORT_DIRECTORY}/hearthleaf-export-${date}.zip`,
        mimeType: 'application/zip',
      }
    : {
        route: `/export/words?member_id=${request.memberId}`,
        path: `${EXPORT_DIRECTORY}/hearthleaf-words-${date}.txt`,
        mimeType: 'text/plain',
      };
}

/**
 * Resolves with the file to share. The recipient may read it later, so it stays until the next
 * export, sign-out or launch. Rejects with `ApiError`, `UnreachableError` or `DiskFullError`.
 */
export async function downloadExport(
  { api, device }: { api: ApiClient; device: Device },
  request: ExportRequest,
  signal: AbortSignal,
): Promise<SharedFile> {
  const { files, storage, clock } = device;
  const { route, path, mimeType } = describeExport(request, getLocalDate(clock.getNow()));
  await files.remove(EXPORT_DIRECTORY);
  await scheduleCleanup(storage, { directories: [EXPORT_DIRECTORY] });

  try {
    const { contentType } = await api.sendTransfer({
      route,
      signal,
      timeoutMs: EXPORT_TIMEOUT_MS,
      async send(transfer) {
        const { status, headers } = await files.downloadToFile({
          ...transfer,
          method: 'GET',
          path,
        });
        return {
          status,
          retryAfter: headers['retry-after'] ?? null,
          contentType: headers['content-type'] ?? '',
          bodyText: status >= 400 ? await files.readText(path) : '',
        };
      },
    });
    // A captive portal replies 200 with its own page.
    if (!contentType.startsWith(mimeType)) throw new UnreachableError('unexpected_reply');
  } catch (error) {
    await files.remove(path);
    throw error;
  }
  return { path, mimeType };
}
