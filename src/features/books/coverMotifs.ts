import type { CoverMotif } from '../../domain/coverDesign';
import type { CoverPalette } from '../../theme/coverPalette';

interface MotifLayer {
  tone: keyof CoverPalette;
  path: string;
}

function createCirclePath(centerX: number, centerY: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${centerX - radius} ${centerY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

/** Back-to-front paths on a 100 × 150 canvas. They stay below y = 70, which the title needs. */
export const motifLayers: Record<CoverMotif, readonly MotifLayer[]> = {
  waves: [
    { tone: 'light', path: 'M0 92Q22 76 48 92T100 90V150H0z' },
    { tone: 'medium', path: 'M0 110Q22 94 48 110T100 108V150H0z' },
    { tone: 'dark', path: 'M0 128Q22 113 48 128T100 126V150H0z' },
  ],
  mountains: [
    { tone: 'highlight', path: createCirclePath(75, 81, 9) },
    { tone: 'medium', path: 'M30 130L74 99L100 120V150H30z' },
    { tone: 'dark', path: 'M0 120L32 83L62 120L76 112L100 134V150H0z' },
  ],
  arches: [
    { tone: 'light', path: 'M13 150V116a37 37 0 0 1 74 0V150z' },
    { tone: 'dark', path: 'M26 150V116a24 24 0 0 1 48 0V150z' },
    { tone: 'highlight', path: 'M38 150V116a12 12 0 0 1 24 0V150z' },
  ],
  moons: [
    { tone: 'light', path: createCirclePath(72, 116, 42) },
    { tone: 'dark', path: createCirclePath(26, 140, 44) },
    { tone: 'highlight', path: createCirclePath(18, 82, 3.5) },
  ],
  forest: [
    { tone: 'medium', path: 'M74 84L88 110H82L96 138H52L66 110H60z' },
    { tone: 'light', path: 'M34 73L51 104H44L61 140H7L24 104H17z' },
    { tone: 'dark', path: 'M0 136Q50 124 100 136V150H0z' },
  ],
  sailboat: [
    { tone: 'highlight', path: 'M52 74L78 116H52z' },
    { tone: 'light', path: 'M48 86V116H27zM24 120H80L71 132H33z' },
    { tone: 'dark', path: 'M0 130Q12 124 25 130T50 130T75 130T100 130V150H0z' },
  ],
  town: [
    { tone: 'medium', path: 'M8 150V104L24 88L40 104V150zM62 150V96L77 78L92 96V150z' },
    { tone: 'dark', path: 'M0 150V128H30V116L50 98L70 116V132H100V150z' },
    { tone: 'highlight', path: 'M45 118h10v12H45zM74 100h6v8h-6zM20 107h7v8h-7z' },
  ],
  sunrise: [
    { tone: 'medium', path: createCirclePath(50, 118, 40) },
    { tone: 'highlight', path: createCirclePath(50, 118, 24) },
    { tone: 'dark', path: 'M0 116Q28 112 54 126Q78 116 100 120V150H0z' },
  ],
};
