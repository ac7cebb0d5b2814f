import { APP_URL_PREFIX } from '../device/links';
import { shareIdSchema, type PublicLink } from '../domain/sharing';
import { createServerUrlSchema } from '../domain/validation';

// React Native's `URL` misreads custom schemes, so links are parsed as text.

const PUBLIC_LINK_PREFIX = `${APP_URL_PREFIX}public/`;
const MAX_LINK_LENGTH = 1000;

export function isPublicLink(url: string): boolean {
  return url.startsWith(PUBLIC_LINK_PREFIX);
}

/** Returns undefined if the parameter is absent or its percent-encoding is malformed. */
function readParameter(query: string, name: string): string | undefined {
  const pair = query.split('&').find((candidate) => candidate.startsWith(`${name}=`));
  try {
    return pair && decodeURIComponent(pair.slice(name.length + 1));
  } catch {
    return undefined;
  }
}

/** Parses the untrusted `hearthleaf://public/{id}?server=…`. Returns null if it is invalid. */
export function parsePublicLink(url: string, allowsHttp: boolean): PublicLink | null {
  if (!isPublicLink(url) || url.length > MAX_LINK_LENGTH) return null;
  const [path, query = ''] = url.slice(PUBLIC_LINK_PREFIX.length).split(/[?#]/);
  const shareId = shareIdSchema.safeParse(path);
  const serverUrl = createServerUrlSchema(allowsHttp).safeParse(readParameter(query, 'server'));
  if (!shareId.success || !serverUrl.success) return null;
  return { shareId: shareId.data, serverUrl: serverUrl.data };
}
