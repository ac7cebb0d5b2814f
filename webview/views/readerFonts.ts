import extendedRegular from '../../assets/reader/literata-latin-ext-wght-normal.woff2';
import italic from '../../assets/reader/literata-latin-wght-italic.woff2';
import regular from '../../assets/reader/literata-latin-wght-normal.woff2';
import { decodeBase64, getOrCreate } from '../utilities';

export const LITERATA_FAMILY = 'Reader Literata';

const WEIGHT_RANGE = '200 900';
const EXTENDED_RANGE = 'U+0100-0130, U+0132-0151, U+0154-02BA, U+1E00-1EFF';

const fontBytes = new Map<string, Uint8Array<ArrayBuffer>>();
const fontUrls = new Map<string, string>();

function getFontBytes(base64: string): Uint8Array<ArrayBuffer> {
  return getOrCreate(fontBytes, base64, () => decodeBase64(base64));
}

function getFontSource(base64: string): string {
  const createUrl = (): string => URL.createObjectURL(new Blob([getFontBytes(base64)]));
  return `url("${getOrCreate(fontUrls, base64, createUrl)}")`;
}

/**
 * A face made from bytes is ready for the first layout; one made from a URL is decoded only when
 * text needs it, and then costs a second layout.
 */
export function addReaderFonts(doc: Document): void {
  const { FontFace } = doc.defaultView!;
  const weight = WEIGHT_RANGE;
  const italicSource = doc.querySelector('i, em') ? getFontBytes(italic) : getFontSource(italic);
  const faces = [
    new FontFace(LITERATA_FAMILY, getFontBytes(regular), { weight }),
    new FontFace(LITERATA_FAMILY, italicSource, { weight, style: 'italic' }),
    new FontFace(LITERATA_FAMILY, getFontSource(extendedRegular), {
      weight,
      unicodeRange: EXTENDED_RANGE,
    }),
  ];
  for (const face of faces) doc.fonts.add(face);
}
