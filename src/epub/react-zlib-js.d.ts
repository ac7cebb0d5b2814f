declare module 'react-zlib-js' {
  import type { Buffer } from 'buffer';

  interface InflateStream {
    on(event: 'data', listener: (chunk: Buffer) => void): void;
    on(event: 'error', listener: (error: Error) => void): void;
    on(event: 'end', listener: () => void): void;
    write(chunk: Buffer, onWritten: () => void): void;
    end(): void;
  }

  const zlib: { createInflateRaw(options?: { chunkSize: number }): InflateStream };
  export default zlib;
}
