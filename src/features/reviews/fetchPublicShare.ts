import { hasErrorCode, UnreachableError } from '../../api/errors';
import { fetchData } from '../../api/transport';
import type { Device } from '../../device/types';
import { publicShareSchema, type PublicLink, type PublicShare } from '../../domain/sharing';

/** Resolves with null if the share is revoked or unknown. Sends no token and no cookie. */
export async function fetchPublicShare(
  fetch: Device['fetch'],
  { serverUrl, shareId }: PublicLink,
): Promise<PublicShare | null> {
  let reply: unknown;
  try {
    reply = await fetchData({ serverUrl, fetch }, (client) =>
      client.GET('/public/{share_id}', {
        params: { path: { share_id: shareId } },
        headers: { Accept: 'application/json' },
        credentials: 'omit',
      }),
    );
  } catch (error) {
    if (hasErrorCode(error, 'no_longer_shared')) return null;
    throw error;
  }
  const result = publicShareSchema.safeParse(reply);
  if (!result.success) throw new UnreachableError('unexpected_reply', result.error);
  return result.data;
}
