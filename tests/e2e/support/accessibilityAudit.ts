import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** The axe rules that also apply on a phone. The others concern HTML documents and keyboards. */
const phoneRuleIds = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-roles',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
  'role-img-alt',
];

/** axe has no rule for a pressable without a role, which react-native-web makes focusable. */
async function findControlsWithoutRole(page: Page): Promise<string[]> {
  const controls = page.locator('div[tabindex="0"]:not([role]):not(:empty, [aria-hidden] *)');
  const texts = await controls.filter({ visible: true }).allInnerTexts();
  return texts.map((text) => `control-role: "${text}" has no role`);
}

/** Returns one line per missing name or role, and per text below the WCAG AA contrast. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ iframes: false, resultTypes: ['violations'] })
    .withRules(phoneRuleIds)
    // The only frames hold a book's own pages, so the cross-frame mode is not needed.
    .setLegacyMode()
    .analyze();
  const axeViolations = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ any, html }) => `${id}: ${any[0]?.message} in ${html}`),
  );
  return [...axeViolations, ...(await findControlsWithoutRole(page))];
}
