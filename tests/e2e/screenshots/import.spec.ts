import { expect } from '@playwright/test';
import { resources } from '../../../src/i18n/resources';
import { test } from '../support/fixtures';
import { ambiguousDates, goodreadsExport, openImport, pickCsv } from '../support/importSteps';
import { getButton, getVisibleText } from '../support/readingSteps';
import { screenshotVariants } from '../support/screenshotVariants';

for (const variant of screenshotVariants) {
  const { common, imports } = resources[variant.language].translation;

  test(`import ${variant.name}`, async ({ api, openSignedInDevice }) => {
    test.slow();
    const device = await openSignedInDevice(await api.createFamily(), variant);
    const { page } = device;
    async function captureState(name: string, text: string) {
      await expect(getVisibleText(page, text)).toBeVisible();
      await device.saveScreenshot(`import-${name}`);
    }

    await openImport(page, variant.language);
    await captureState('instructions', imports.introduction);
    await pickCsv(page, imports.actions.pick, 'PK\x03\x04');
    await captureState('refused', imports.refusals.not_csv.title);
    await pickCsv(page, imports.actions.repick, ambiguousDates);
    await captureState('date-order', imports.refusals.ambiguous_dates.title);

    await device.setServerReachable(false);
    await pickCsv(page, imports.actions.repick, goodreadsExport);
    await captureState('check-failed', imports.checkFailed.title);
    await device.setServerReachable(true);
    await getButton(page, common.retry).click();
    await captureState('preview', imports.preview.title);

    await device.goOffline();
    await captureState('offline', imports.offline);
    await device.goOnline();
    await getButton(page, imports.actions.import).click();
    await captureState('result', imports.result.title);
    await page.mouse.move(160, 300);
    await page.mouse.wheel(0, 2000);
    await expect(getVisibleText(page, imports.reasons.rounded_isbn)).toBeInViewport();
    await device.saveScreenshot('import-notices');
  });
}
