import type { ReaderPageSettings } from '../../src/epub/readerProtocol';
import { EPUB_NAMESPACE } from '../book/namespaces';
import { LITERATA_FAMILY } from './readerFonts';

export const SIDE_PADDING_PX = 24;

const BASE_FONT_SIZE_PX = 18;
const VERTICAL_INLINE_PADDING_PX = 8;

const FONT_STACKS = {
  serif: `"${LITERATA_FAMILY}", serif`,
  sans: 'system-ui, -apple-system, Roboto, sans-serif',
};

export interface PageGeometry {
  width: number;
  height: number;
  isVertical: boolean;
}

/** Native selection is off, so a long press reaches the page with no system menu or magnifier. */
export function createInputCss(canScroll: boolean): string {
  return `* {
    -webkit-user-select: none !important;
    user-select: none !important;
    -webkit-touch-callout: none !important;
    -webkit-tap-highlight-color: transparent;
    -webkit-user-drag: none;
    touch-action: ${canScroll ? 'pan-x pan-y' : 'none'} !important;
  }
  html { -webkit-text-size-adjust: none; text-size-adjust: none; }`;
}

/** Defaults, which the publisher's styles override. */
export function createDefaultCss({ colors }: ReaderPageSettings): string {
  return `html { font-family: ${FONT_STACKS.serif}; orphans: 2; widows: 2; }
  p { margin-block: 0.6em; }
  h1, h2, h3 { line-height: 1.25; }
  h1 { font-size: 1.6em; }
  h2 { font-size: 1.35em; }
  img, svg { max-width: 100%; }
  a[href] { color: ${colors.link}; }`;
}

function createFontCss({ font }: ReaderPageSettings): string {
  if (font === 'publisher') return '';
  const stack = font === 'sans' ? FONT_STACKS.sans : FONT_STACKS.serif;
  return `body, body :not(pre, code, kbd, samp, pre *, code *, math, math *, svg *) {
    font-family: ${stack} !important;
  }`;
}

function createColorCss({ colors }: ReaderPageSettings): string {
  const pageCss = `html, body { color: ${colors.text} !important; background: none !important; }`;
  if (!colors.isDark) return pageCss;
  // The backing keeps black line art on a transparent ground visible.
  return `${pageCss}
  body :not(svg *) { color: inherit !important; background-color: transparent !important; }
  body a[href] { color: ${colors.link} !important; }
  html body img:not(svg *) { background-color: ${colors.text} !important; }`;
}

/** The member's settings, and the rules that keep content inside the page. */
export function createOverrideCss(settings: ReaderPageSettings, page: PageGeometry): string {
  const inlinePadding = page.isVertical ? VERTICAL_INLINE_PADDING_PX : SIDE_PADDING_PX;
  const isScrolled = settings.mode === 'scroll';
  const scrollCss = `html { block-size: auto !important; min-block-size: 0 !important;
    margin: 0 !important; padding: 0 !important; overflow: hidden !important; }
  body { block-size: auto !important; padding-block: 0 2em !important; }
  img, svg { object-fit: contain; }
  img, body > svg, :not(svg) > svg { ${
    page.isVertical ? `max-width: ${page.width}px` : `max-height: ${page.height}px`
  } !important; max-inline-size: 100%; }`;
  // The paginator may have collapsed the iframe while it loaded, so the root has its own size.
  const pagedCss = `html { width: ${page.width}px !important; height: ${page.height}px !important; }`;
  return `@namespace epub "${EPUB_NAMESPACE}";
  ${createInputCss(isScrolled)}
  html {
    --reader-vw: ${(page.width - (page.isVertical ? 0 : 2 * SIDE_PADDING_PX)) / 100}px;
    --reader-vh: ${page.height / 100}px;
    font-size: ${BASE_FONT_SIZE_PX * settings.fontScale}px !important;
    overflow-wrap: break-word;
  }
  body {
    box-sizing: border-box !important;
    inline-size: auto !important;
    min-inline-size: 0 !important;
    margin: 0 !important;
    padding-block: 0 !important;
    padding-inline: ${inlinePadding}px !important;
    overflow: visible !important;
  }
  body, p, li, dd, blockquote, div { line-height: ${settings.lineSpacing} !important; }
  pre { white-space: pre-wrap !important; }
  table { max-inline-size: 100% !important; }
  td, th { overflow-wrap: anywhere; }
  aside[epub|type~="footnote"], aside[role="doc-footnote"] { display: none; }
  ${isScrolled ? scrollCss : pagedCss}
  ${createFontCss(settings)}
  ${createColorCss(settings)}`;
}
