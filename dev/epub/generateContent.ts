import { zlibSync } from 'fflate';
import { calculateCrc32 } from '../../src/epub/zipRecord';
import type { ChapterSpec } from './buildEpub';

const WORDS = `the a of and to in was she he they it with under across before after river garden
window lantern morning evening little quiet golden distant walked listened carried remembered opened
followed whispered boat letter mountain kitchen grandmother fox orchard winter slowly never always
together bridge story harbour meadow promise wondered bright narrow`.split(/\s+/);

const SENTENCES_PER_PARAGRAPH = 5;

/** A seeded xorshift generator of unsigned 32-bit integers. */
function createRandom(seed: number): () => number {
  let state = Math.imul(seed + 1, 0x9e3779b1);
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return state >>> 0;
  };
}

/** Returns `p` elements of about 400 bytes each. */
export function generateParagraphs(paragraphCount: number, seed = 0): string {
  const getRandom = createRandom(seed);
  const generateSentence = (): string => {
    const words = Array.from(
      { length: 7 + (getRandom() % 11) },
      () => WORDS[getRandom() % WORDS.length],
    );
    return `${words.join(' ').replace(/^./, (letter) => letter.toUpperCase())}.`;
  };
  return Array.from(
    { length: paragraphCount },
    () => `<p>${Array.from({ length: SENTENCES_PER_PARAGRAPH }, generateSentence).join(' ')}</p>`,
  ).join('\n');
}

export function generateChapters(chapterCount: number, paragraphCount: number): ChapterSpec[] {
  return Array.from({ length: chapterCount }, (_, index) => ({
    title: `Chapter ${index + 1}`,
    body: `<h1>Chapter ${index + 1}</h1>\n${generateParagraphs(paragraphCount, index)}`,
  }));
}

function encodeUint32(value: number): number[] {
  return [value >>> 24, (value >>> 16) & 0xff, (value >>> 8) & 0xff, value & 0xff];
}

function encodePngChunk(type: string, data: ArrayLike<number>): Uint8Array {
  const chunk = new Uint8Array(data.length + 12);
  chunk.set([...encodeUint32(data.length), ...Array.from(type, (letter) => letter.charCodeAt(0))]);
  chunk.set(data, 8);
  chunk.set(encodeUint32(calculateCrc32(chunk.subarray(4, -4))), chunk.length - 4);
  return chunk;
}

/** Returns an RGB image of noise, which takes 3 bytes a pixel and does not compress. */
export function generatePng(width: number, height: number, seed = 0): Uint8Array {
  const getRandom = createRandom(seed);
  const rowSizeBytes = 1 + width * 3;
  const rows = new Uint8Array(rowSizeBytes * height);
  for (let index = 0; index < rows.length; index++) {
    // Each row starts with its filter type, 0.
    if (index % rowSizeBytes !== 0) rows[index] = getRandom();
  }
  const parts = [
    Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a),
    encodePngChunk('IHDR', [...encodeUint32(width), ...encodeUint32(height), 8, 2, 0, 0, 0]),
    encodePngChunk('IDAT', zlibSync(rows, { level: 0 })),
    encodePngChunk('IEND', []),
  ];
  const png = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    png.set(part, offset);
    offset += part.length;
  }
  return png;
}
