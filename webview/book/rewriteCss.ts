const REFERENCE_PATTERN =
  /@namespace[^;@]*;|(@import\s*)?url\(\s*(?:"([^"]*)"|'([^']*)'|([^()'"\s]*))\s*\)|(@import\s*)["']([^"']*)["']/gi;

const PIXELS_PER_UNIT: Record<string, number> = { px: 1, pt: 4 / 3 };
const DEFAULT_FONT_SIZE_PX = 16;

const FONT_SIZE_KEYWORDS_REM: Record<string, number> = {
  'xx-small': 0.6,
  'x-small': 0.75,
  small: 0.89,
  medium: 1,
  large: 1.2,
  'x-large': 1.5,
  'xx-large': 2,
};

/** Returns a URL that the page may load, or null. */
export type ResolveUrl = (href: string, isImport: boolean) => Promise<string | null>;

/** Replaces each `url()` and `@import` target, and drops EPUB's property prefix. */
export async function rewriteCssUrls(source: string, resolveUrl: ResolveUrl): Promise<string> {
  const css = source.replace(/\/\*[^]*?(\*\/|$)/g, '');
  const replacements = await Promise.all(
    Array.from(css.matchAll(REFERENCE_PATTERN), async (match) => {
      const href = match[2] ?? match[3] ?? match[4] ?? match[6];
      const isImport = Boolean(match[1] ?? match[5]);
      if (href === undefined || (!isImport && /^(#|data:)/i.test(href))) return match[0];
      const url = (await resolveUrl(href, isImport)) ?? 'data:,';
      return `${isImport ? '@import ' : ''}url("${url}")`;
    }),
  );
  let index = 0;
  return css
    .replace(REFERENCE_PATTERN, () => replacements[index++]!)
    .replace(/(^|[{;\s])-epub-text-combine\s*:\s*horizontal/gi, '$1text-combine-upright:all')
    .replace(/(^|[{;\s])-epub-/gi, '$1');
}

/**
 * A reflowable chapter's frame is as large as all its pages, so viewport units and media queries
 * must refer to one page instead. Absolute font sizes become relative, to follow the font scale.
 */
export function adaptCssForReflow(css: string): string {
  return css
    .replace(/([:\s(,])(\d{0,4}\.?\d{1,6})v([wh])\b/g, '$1calc($2 * var(--reader-v$3))')
    .replace(/\(\s*(min|max)-(width|height|aspect-ratio)\s*:/gi, '($1-device-$2:')
    .replace(/\(\s*orientation\s*:\s*portrait/gi, '(max-device-aspect-ratio:1/1')
    .replace(/\(\s*orientation\s*:\s*landscape/gi, '(min-device-aspect-ratio:1/1')
    .replace(/page-break-(before|after|inside)\s*:/gi, '-webkit-column-break-$1:')
    .replace(/(break-(?:before|after)\s*:\s*)(?:page|left|right|recto|verso)\b/gi, '$1column')
    .replace(/font-size\s*:\s*([\d.]+)(px|pt)/g, (_, size: string, unit: string) => {
      return `font-size:${(Number(size) * PIXELS_PER_UNIT[unit]!) / DEFAULT_FONT_SIZE_PX}rem`;
    })
    .replace(/font-size\s*:\s*([a-z-]+)/g, (declaration, keyword: string) => {
      const sizeRem = FONT_SIZE_KEYWORDS_REM[keyword];
      return sizeRem ? `font-size:${sizeRem}rem` : declaration;
    });
}
