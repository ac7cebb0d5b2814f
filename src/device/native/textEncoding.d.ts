declare module 'text-encoding-utf-8' {
  export class TextDecoder {
    decode(bytes: Uint8Array): string;
  }
}
