const DAMAGED_BYTE_OFFSET = 30;
const DIRECTORY_HEADER_SIZE_BYTES = 46;

/** Returns a copy with one 32-bit field of the entry's directory header replaced. */
export function setDirectoryField(
  archive: Uint8Array,
  path: string,
  fieldOffset: number,
  value: number,
) {
  const bytes = Buffer.from(archive);
  bytes.writeUInt32LE(value, bytes.lastIndexOf(path) - DIRECTORY_HEADER_SIZE_BYTES + fieldOffset);
  return bytes;
}

export function setDeclaredSize(archive: Uint8Array, path: string, sizeBytes: number) {
  return setDirectoryField(archive, path, 24, sizeBytes);
}

/** Returns a copy with one byte of the entry's data inverted. */
export function damageEntry(archive: Uint8Array, path: string) {
  const bytes = Buffer.from(archive);
  bytes[bytes.indexOf(path) + path.length + DAMAGED_BYTE_OFFSET] ^= 0xff;
  return bytes;
}

export function buildEncryptionXml(path: string, algorithm: string) {
  return `<encryption xmlns:enc="http://www.w3.org/2001/04/xmlenc#"><enc:EncryptedData>
    <enc:EncryptionMethod Algorithm="${algorithm}"/>
    <enc:CipherData><enc:CipherReference URI="${path}"/></enc:CipherData>
  </enc:EncryptedData></encryption>`;
}
