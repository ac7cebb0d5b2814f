const SERVER_URL_PATTERN =
  /^(?:(https?):\/\/)?((?:[a-z\d](?:[a-z\d.-]*[a-z\d])?|\[[\da-f:]+\])(?::\d{1,5})?)(\/[^\s?#]*)?$/i;

/**
 * Returns one spelling of a typed server address, or null if `text` is not an HTTP(S) address.
 * A missing scheme means HTTPS. Device storage is scoped by the result.
 */
export function normalizeServerUrl(text: string): string | null {
  const match = SERVER_URL_PATTERN.exec(text.normalize('NFKC').trim());
  if (!match) return null;
  const [, scheme = 'https', host = '', path = ''] = match;
  const origin = `${scheme}://${host}`.toLowerCase().replace(/^(https:.*):443$/, '$1');
  return origin + path.replace(/\/+$/, '');
}
