import { EpubError } from './EpubError';
import { resolveHref, type FindEntry } from './href';
import type { ObfuscatedFont } from './types';
import { findElements, type XmlElement } from './xml';

const OBFUSCATION_ALGORITHMS = new Map<string | undefined, ObfuscatedFont['algorithm']>([
  ['http://www.idpf.org/2008/embedding', 'idpf'],
  ['http://ns.adobe.com/pdf/enc#RC', 'adobe'],
]);

const UUID_PATTERN = /[0-9a-f]{8}(-?[0-9a-f]{4}){3}-?[0-9a-f]{12}/i;

type EncryptedFont = Omit<ObfuscatedFont, 'identifier'>;

/** Lists the obfuscated fonts in `encryption.xml`. Any other encryption of an entry is DRM. */
export function parseEncryption(document: XmlElement, findEntry: FindEntry): EncryptedFont[] {
  return findElements(document, 'encrypteddata').flatMap((data) => {
    const uri = findElements(data, 'cipherreference')[0]?.attributes.URI;
    const entry = findEntry(resolveHref('', uri ?? '')?.path ?? '');
    if (!entry) return [];
    const algorithmUri = findElements(data, 'encryptionmethod')[0]?.attributes.Algorithm;
    const algorithm = OBFUSCATION_ALGORITHMS.get(algorithmUri);
    if (!algorithm) {
      throw new EpubError('drm_protected', `entry ${entry.path} is encrypted with ${algorithmUri}`);
    }
    return [{ path: entry.path, algorithm }];
  });
}

/** IDPF keys derive from the unique identifier, and Adobe keys from the first UUID. */
export function addKeyIdentifier(font: EncryptedFont, identifiers: string[]): ObfuscatedFont {
  const identifier =
    font.algorithm === 'idpf' ? identifiers[0] : UUID_PATTERN.exec(identifiers.join(' '))?.[0];
  return { ...font, identifier: identifier ?? '' };
}
