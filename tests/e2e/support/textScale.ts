import type { Page } from '@playwright/test';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page, so it must not refer to anything outside itself. */
function scaleAddedText(textScale: number): void {
  // react-native-web sets `dir` on every outermost `Text`, and renders a nested one as a span.
  const textSelector = '[dir="auto"], [dir="auto"] span, input, textarea';
  const scaledElements = new WeakSet<Element>();

  // react-native-web does not pass the two props to the DOM, so they are read from React's tree.
  function getMaxScale(element: Element): number {
    const [, ownFiber] =
      Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
    for (let fiber: Fiber | null = ownFiber; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  function measureText(element: HTMLElement) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight, scale: Math.min(textScale, getMaxScale(element)) };
  }

  new MutationObserver(() => {
    const addedTexts = [...document.querySelectorAll<HTMLElement>(textSelector)]
      .filter((element) => !scaledElements.has(element))
      .map(measureText);
    for (const { element, fontSize, lineHeight, scale } of addedTexts) {
      scaledElements.add(element);
      if (scale === 1) continue;
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }).observe(document, { childList: true, subtree: true });
}

/**
 * Multiplies font sizes and line heights by `textScale`, as a phone's text size setting does, up to
 * each text's `maxFontSizeMultiplier`. `useWindowDimensions().fontScale` stays 1.
 */
export async function emulateTextScale(page: Page, textScale: number): Promise<void> {
  await page.addInitScript(scaleAddedText, textScale);
}
