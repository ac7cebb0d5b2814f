import { expect, type Page } from '@playwright/test';
import { resources } from '../../../src/i18n/resources';
import { createChild, enterPin, openTab } from '../support/childSteps';
import { test } from '../support/fixtures';
import { AUDIOBOOK_TITLE, createAudiobook } from '../support/listeningSteps';
import { NOVEL_TITLE } from '../support/readerBooks';
import { createNovel, getProgress } from '../support/readerSteps';
import { selectOption } from '../support/readingSteps';
import { screenshotVariants } from '../support/screenshotVariants';

const longName = 'Maximiliana Featherstonehaugh';

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name }).last().click();
}

async function closeSheet(page: Page) {
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

for (const variant of screenshotVariants) {
  const { audio, children, common, reading } = resources[variant.language].translation;

  test(`child profiles ${variant.name}`, async ({ api, openDevice }) => {
    const owner = await api.createFamily();
    await api.setInterests(await createChild(owner, 'Ben'), ['Dinosaurs', '西游记']);
    await createChild(owner, longName);
    const device = await openDevice(variant);
    const { page } = device;
    await device.saveScreenshot('children-welcome');
    await pressButton(page, children.pairDevice.action);
    await page.getByLabel(children.pairDevice.codeLabel).fill('K7MQ4');
    await pressButton(page, children.pairDevice.confirm);
    await device.saveScreenshot('children-pair-device');
    await pressButton(page, common.back);

    await device.signIn(owner);
    await openTab(page, common.tabs.profile);
    await pressButton(page, children.pin.row);
    await enterPin(page, '24682468');
    await expect(page.getByRole('dialog')).toBeHidden();
    await device.saveScreenshot('children-list');
    await pressButton(page, 'Ben');
    await device.saveScreenshot('children-profile');
    await pressButton(page, children.pairing.action);
    await expect(page.getByTestId('pairing-code')).toBeVisible();
    await device.saveScreenshot('children-pairing');
    await closeSheet(page);
    await pressButton(page, common.back);

    await pressButton(page, children.switcher.action);
    await selectOption(page, 'Ben');
    await expect(
      page.getByRole('tab', { name: common.tabs.bookshelf, selected: true }),
    ).toBeVisible();
    await openTab(page, common.tabs.profile);
    await pressButton(page, children.switcher.action);
    await device.saveScreenshot('children-switcher');
    await selectOption(page, 'Anna Reed');
    await enterPin(page, '111124');
    await device.saveScreenshot('children-pin');
  });

  test(`timer and reading together ${variant.name}`, async ({ api, openSignedInDevice }) => {
    const owner = await api.createFamily();
    await createChild(owner, 'Ben');
    await createChild(owner, longName);
    await api.createBook(owner, { title: 'Matilda', page_count: 240, has_paper_copy: true });
    const device = await openSignedInDevice(owner, variant);
    const { page } = device;
    await pressButton(page, /^Matilda/);
    await pressButton(page, children.timer.start);
    await device.saveScreenshot('children-timer');
    await pressButton(page, common.back);
    await device.saveScreenshot('children-timer-shelf');
    await pressButton(page, children.timer.stop);
    await page.getByRole('checkbox', { name: 'Ben' }).click();
    await device.saveScreenshot('children-read-with');
    await pressButton(page, common.save);
    await expect(page.getByRole('dialog')).toBeHidden();
    await pressButton(page, /^Matilda/);
    await device.saveScreenshot('children-logs');
  });

  test(`reading with in the player ${variant.name}`, async ({ api, openSignedInDevice }) => {
    const { owner } = await createAudiobook(api);
    await createChild(owner, 'Ben');
    const device = await openSignedInDevice(owner, variant);
    const { page } = device;
    await pressButton(page, AUDIOBOOK_TITLE);
    await pressButton(page, audio.listen);
    await pressButton(page, children.together.readingWith);
    await page.getByRole('checkbox', { name: 'Ben' }).click();
    await pressButton(page, common.done);
    await expect(page.getByRole('dialog')).toBeHidden();
    await device.saveScreenshot('children-player');
  });

  test(`reading with in the reader ${variant.name}`, async ({ api, openSignedInDevice }) => {
    const { owner } = await createNovel(api);
    await createChild(owner, 'Ben');
    await createChild(owner, 'Lily');
    const device = await openSignedInDevice(owner, variant);
    const { page } = device;
    await pressButton(page, NOVEL_TITLE);
    await pressButton(page, new RegExp(`^${reading.read}$`));
    await expect(getProgress(page)).toBeVisible({ timeout: 20_000 });
    await pressButton(page, children.together.readingWith);
    await page.getByRole('checkbox', { name: 'Ben' }).click();
    await device.saveScreenshot('children-reading-with');
    await page.getByRole('checkbox', { name: 'Lily' }).click();
    await closeSheet(page);
    await device.saveScreenshot('children-reader');
  });
}
