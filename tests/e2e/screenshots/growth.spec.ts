import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { outputDirectory } from '../../../dev/commands/paths';
import { resources } from '../../../src/i18n/resources';
import { test } from '../support/fixtures';
import { createReadingFamily } from '../support/growthSteps';
import { getVisibleText } from '../support/readingSteps';
import { screenshotVariants } from '../support/screenshotVariants';
import { getLocalDate } from '../support/TestApi';

/** In CSS pixels, inside the page's margins. */
const A4_CONTENT_SIZE = { width: 673, height: 1002 };

for (const variant of screenshotVariants) {
  const { common, growth } = resources[variant.language].translation;

  test(`full growth ${variant.name}`, async ({ api, openSignedInDevice, browser }) => {
    test.slow();
    const device = await openSignedInDevice(await createReadingFamily(api), variant);
    const { page } = device;
    const findButton = (name) => page.getByRole('button', { name }).filter({ visible: true });

    async function saveSheetScreenshot(button, name) {
      await button.click();
      await expect(page.getByRole('dialog')).toBeVisible();
      await device.saveScreenshot(name);
      await page.keyboard.press('Escape');
      await expect(page.getByRole('dialog')).toBeHidden();
    }

    await page.getByRole('tab', { name: common.tabs.growth }).click();
    await expect(getVisibleText(page, growth.chart.title)).toBeVisible();
    await device.saveScreenshot('growth');
    await saveSheetScreenshot(findButton(/Anna Reed/), 'growth-switcher');
    await saveSheetScreenshot(
      page.getByRole('button').filter({ hasText: growth.chart.now }).first(),
      'growth-week',
    );
    await saveSheetScreenshot(findButton(growth.goal.edit), 'growth-goal');
    for (const card of ['family', 'year', 'interests'] as const) {
      const heading = page.getByRole('heading', { name: growth[card].title });
      await heading.evaluate((element) => element.scrollIntoView({ block: 'center' }));
      await device.saveScreenshot(`growth-${card}`);
    }

    await findButton(growth.history.title).click();
    await page.getByRole('radio', { name: growth.history.everyone }).click();
    await device.saveScreenshot('history');
    await page.getByRole('radio', { name: 'Ben', exact: true }).click();
    await findButton(growth.schoolLog.title).click();
    await expect(findButton(growth.schoolLog.share)).toBeVisible();
    await device.saveScreenshot('school-log');

    const [download] = await Promise.all([
      page.waitForEvent('download'),
      findButton(growth.schoolLog.share).click(),
    ]);
    const printPage = await browser.newPage({ viewport: A4_CONTENT_SIZE });
    await printPage.emulateMedia({ media: 'print' });
    await printPage.setContent(await readFile(await download.path(), 'utf8'));
    await printPage.screenshot({
      path: path.join(outputDirectory, 'screenshots', `school-log-page-${variant.language}.png`),
    });
    await printPage.close();
  });

  test(`first growth ${variant.name}`, async ({ api, openSignedInDevice }) => {
    const owner = await api.createFamily();
    const device = await openSignedInDevice(owner, variant);
    await device.page.getByRole('tab', { name: common.tabs.growth }).click();
    await expect(getVisibleText(device.page, growth.empty.title)).toBeVisible();
    await device.saveScreenshot('growth-empty');

    const bookId = await api.createBook(owner, { title: 'Matilda' });
    await api.createLog(owner, bookId, { date: getLocalDate(1) });
    await device.returnToForeground();
    await expect(getVisibleText(device.page, growth.keepStreak)).toBeVisible();
    await device.saveScreenshot('growth-streak-reminder');
  });
}
