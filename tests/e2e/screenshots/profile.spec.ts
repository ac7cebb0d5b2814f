import { expect, type Page } from '@playwright/test';
import { resources } from '../../../src/i18n/resources';
import { test } from '../support/fixtures';
import { screenshotVariants } from '../support/screenshotVariants';

const longName = 'Maximiliana Featherstonehaugh-Villanueva';

async function pressButton(page: Page, name: string) {
  await page.getByRole('button', { name }).last().click();
}

async function closeSheet(page: Page) {
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

for (const variant of screenshotVariants) {
  const { auth, common, family, profile, sync } = resources[variant.language].translation;

  test(`profile and its sheets ${variant.name}`, async ({ api, openSignedInDevice }) => {
    const owner = await api.createFamily();
    await api.setInterests(owner, ['Classics', 'Nature writing', 'Fantasy', '诗词']);
    await api.setInterests(await api.addMember(owner), ['History', 'Polar exploration']);
    await api.addMember(owner, '林秀兰');
    const device = await openSignedInDevice(owner, variant);
    const { page } = device;
    await page.getByRole('tab', { name: common.tabs.profile }).click();
    await expect(page.getByRole('button', { name: 'Tom Reed' })).toBeVisible();
    await device.saveScreenshot('profile');

    await pressButton(page, profile.interests.edit);
    await page.getByLabel(profile.interests.label).fill('Cooking');
    await device.saveScreenshot('profile-interests');
    await pressButton(page, common.close);
    await device.saveScreenshot('profile-discard');
    await pressButton(page, common.discard.confirm);
    await expect(page.getByRole('dialog')).toBeHidden();

    await pressButton(page, 'Tom Reed');
    await device.saveScreenshot('profile-member');
    await pressButton(page, family.remove.action);
    await expect(page.getByText(family.remove.message)).toBeVisible();
    await device.saveScreenshot('profile-remove');
    await closeSheet(page);

    await pressButton(page, profile.settings.appearance);
    await device.saveScreenshot('profile-appearance');
    await closeSheet(page);

    await pressButton(page, family.leave.action);
    await device.saveScreenshot('profile-leave');
    await closeSheet(page);

    await pressButton(page, family.invite.copy);
    await page.mouse.wheel(0, 2000);
    await device.saveScreenshot('profile-scrolled');
  });

  test(`long names and unsynced changes ${variant.name}`, async ({ api, openSignedInDevice }) => {
    const owner = await api.createFamily({ ownerName: longName, name: longName });
    const device = await openSignedInDevice(owner, variant);
    const { page } = device;
    await page.route('**/api/members/*', (route) =>
      route.fulfill({ status: 403, json: { code: 'forbidden', message: '', fields: {} } }),
    );
    await page.getByRole('tab', { name: common.tabs.profile }).click();
    await pressButton(page, sync.title);
    await device.saveScreenshot('unsynced-empty');
    await pressButton(page, common.back);

    await pressButton(page, profile.interests.add);
    await page.getByLabel(profile.interests.label).fill('Nineteenth-century sea voyages, Poetry');
    await pressButton(page, common.save);
    await expect(page.getByRole('button', { name: common.retry })).toBeVisible();
    await page.mouse.wheel(0, -2000);
    await device.saveScreenshot('profile-failed');

    await device.goOffline();
    await pressButton(page, profile.name.edit);
    await page.getByLabel(auth.displayName.label).fill('Max');
    await device.saveScreenshot('profile-name');
    await pressButton(page, common.save);
    await expect(page.getByRole('dialog')).toBeHidden();
    await pressButton(page, auth.signOut.action);
    await device.saveScreenshot('profile-sign-out');
    await closeSheet(page);

    await pressButton(page, sync.title);
    await device.saveScreenshot('unsynced');
  });
}
