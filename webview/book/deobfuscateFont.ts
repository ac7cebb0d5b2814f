import type { ObfuscatedFont } from '../../src/epub/types';

const OBFUSCATED_SIZE_BYTES = { idpf: 1040, adobe: 1024 };

async function deriveKey({ algorithm, identifier }: ObfuscatedFont): Promise<Uint8Array> {
  if (algorithm === 'adobe') {
    return Uint8Array.from(identifier.match(/[0-9a-f]{2}/gi) ?? [], (hex) => parseInt(hex, 16));
  }
  const input = new TextEncoder().encode(identifier.replace(/[ \t\r\n]/g, ''));
  return new Uint8Array(await crypto.subtle.digest('SHA-1', input));
}

/** Reverses the obfuscation of `bytes` in place. */
export async function deobfuscateFont(bytes: Uint8Array, font: ObfuscatedFont): Promise<void> {
  const key = await deriveKey(font);
  const length = Math.min(bytes.length, OBFUSCATED_SIZE_BYTES[font.algorithm]);
  for (let index = 0; index < length; index++) bytes[index]! ^= key[index % key.length] ?? 0;
}
