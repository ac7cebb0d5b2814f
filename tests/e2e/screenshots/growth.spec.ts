import { expect } from '@playwright/test';
import { resources } from '../../../src/i18n/resources';
import { test } from '../support/fixtures';
import { getVisibleText } from '../support/readingSteps';
import { screenshotVariants } from '../support/screenshotVariants';
import { getLocalDate } from '../support/TestApi';

for (const variant of screenshotVariants) {
  const { common, growth } = resources[variant.language].translation;

  test(`demo growth ${variant.name}`, async ({ readOnlyDemoFamily, openSignedInDevice }) => {
    const device = await openSignedInDevice(readOnlyDemoFamily.owner, variant);
    const { page } = device;
    await page.getByRole('tab', { name: common.tabs.growth }).click();
    await expect(getVisibleText(page, growth.chart.title)).toBeVisible();
    await device.saveScreenshot('growth');

    await page.getByRole('button', { name: readOnlyDemoFamily.owner.displayName }).click();
    await device.saveScreenshot('growth-switcher');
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
