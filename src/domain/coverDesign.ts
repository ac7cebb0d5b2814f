export const COVER_MOTIFS = [
  'waves',
  'mountains',
  'arches',
  'moons',
  'forest',
  'sailboat',
  'town',
  'sunrise',
] as const;

export type CoverMotif = (typeof COVER_MOTIFS)[number];

export interface CoverDesign<Palette> {
  palette: Palette;
  motif: CoverMotif;
}

/** 32-bit FNV-1a over UTF-16 code units. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/** Derives a cover from `title` alone, so that every device draws the same one. */
export function getCoverDesign<Palette>(
  title: string,
  palettes: readonly [Palette, ...Palette[]],
): CoverDesign<Palette> {
  const hash = hashText(title.trim().toLowerCase());
  return {
    palette: palettes[hash % palettes.length] ?? palettes[0],
    motif:
      COVER_MOTIFS[Math.floor(hash / palettes.length) % COVER_MOTIFS.length] ?? COVER_MOTIFS[0],
  };
}
