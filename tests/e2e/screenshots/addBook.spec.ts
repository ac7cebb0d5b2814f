import { expect } from '@playwright/test';
import { resources } from '../../../src/i18n/resources';
import { createSampleTrack, sampleEpub, samplePdf } from '../support/attachmentSamples';
import { pickFiles, presentBarcode, setPermission } from '../support/deviceControls';
import { test } from '../support/fixtures';
import { getButton, getVisibleLabel, getVisibleText } from '../support/readingSteps';
import { screenshotVariants } from '../support/screenshotVariants';

for (const variant of screenshotVariants) {
  const { books, catalog, common } = resources[variant.language].translation;

  test(`catalog search ${variant.name}`, async ({ api, openSignedInDevice }) => {
    const owner = await api.createFamily();
    await api.createBook(owner, { title: 'Matilda' });
    const device = await openSignedInDevice(owner, variant);
    const { page } = device;
    await getButton(page, books.form.addTitle).click();
    await device.saveScreenshot('add-options');

    const searchField = getVisibleLabel(page, catalog.search.label);
    await searchField.fill('dahl');
    await expect(page.getByTestId('search-result').first()).toBeVisible();
    await device.saveScreenshot('add-results');

    await searchField.fill('zyxwv');
    await expect(getVisibleText(page, catalog.search.noMatchTitle)).toBeVisible();
    await device.saveScreenshot('add-no-match');

    await device.setServerReachable(false);
    await searchField.fill('heidi');
    await expect(getVisibleText(page, catalog.search.failedTitle)).toBeVisible();
    await device.saveScreenshot('add-unreachable');

    await device.goOffline();
    await expect(page.getByRole('heading', { name: catalog.offline })).toBeVisible();
    await device.saveScreenshot('add-offline');
  });

  test(`scanner ${variant.name}`, async ({ api, openSignedInDevice }) => {
    const owner = await api.createFamily();
    await api.createBook(owner, { title: 'Holes' });
    const device = await openSignedInDevice(owner, variant);
    const { page } = device;
    await getButton(page, books.form.addTitle).click();
    await getButton(page, catalog.options.scan).click();
    await expect(getVisibleText(page, catalog.scan.instruction)).toBeVisible();
    await device.saveScreenshot('scan');

    await page.getByRole('switch', { name: catalog.scan.keepScanning }).click();
    for (const isbn of ['9780306406157', '9780439244190', '9780064410939']) {
      await presentBarcode(page, isbn);
    }
    await expect(getButton(page, common.undo)).toBeVisible();
    await device.saveScreenshot('scan-continuous');

    await device.goOffline();
    await presentBarcode(page, '9780141301068');
    await expect(getVisibleText(page, catalog.scan.statuses.not_looked_up)).toBeVisible();
    await device.saveScreenshot('scan-continuous-offline');

    await getButton(page, common.back).click();
    await device.saveScreenshot('add-unmatched');

    await setPermission(page, 'camera', 'denied');
    await getButton(page, catalog.options.scan).click();
    await expect(getButton(page, catalog.scan.openSettings)).toBeVisible();
    await device.saveScreenshot('scan-denied');

    await getVisibleLabel(page, catalog.scan.isbnLabel).fill('0-14-130106-6');
    await getButton(page, catalog.scan.lookUp).click();
    await expect(getButton(page, catalog.addByHand)).toBeVisible();
    await device.saveScreenshot('scan-lookup-offline');
  });

  test(`book form ${variant.name}`, async ({ api, openSignedInDevice }) => {
    const device = await openSignedInDevice(await api.createFamily(), variant);
    const { page } = device;
    await getButton(page, common.add).click();
    await getButton(page, catalog.options.scan).click();
    await presentBarcode(page, '9780306406157');
    await expect(getButton(page, books.form.addCover)).toBeVisible();
    await device.saveScreenshot('form-not-found');

    const track = createSampleTrack('Chapter 01 - Down the Rabbit-Hole (read by Grandma).mp3');
    await pickFiles(getButton(page, books.form.attach), [sampleEpub, samplePdf, track]);
    await expect(getButton(page, books.form.attachMore)).toBeVisible();
    await device.saveScreenshot('form-files');

    await getButton(page, books.form.changeCover).click();
    await device.saveScreenshot('form-cover');
  });
}
