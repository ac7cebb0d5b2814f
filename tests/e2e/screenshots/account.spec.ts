import { expect, type Page } from '@playwright/test';
import { resources } from '../../../src/i18n/resources';
import { fillField, pressButton, simulateNoSmtp } from '../support/accountSteps';
import { test } from '../support/fixtures';
import { screenshotVariants } from '../support/screenshotVariants';

async function closeSheet(page: Page) {
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

for (const variant of screenshotVariants) {
  const { account, auth, common, errors, family, profile } =
    resources[variant.language].translation;

  test(`recovery and no family ${variant.name}`, async ({ api, openDevice }) => {
    const login = await api.createAccount();
    const device = await openDevice(variant);
    const { page } = device;
    await pressButton(page, auth.signIn.action);
    await fillField(page, auth.email.label, login.email);
    await device.saveScreenshot('account-sign-in');
    await pressButton(page, auth.recovery.link);
    await device.saveScreenshot('account-recovery-email');
    await pressButton(page, auth.recovery.send);
    await fillField(page, auth.recovery.codeLabel, 'K7MQ4');
    await pressButton(page, auth.recovery.confirm);
    await device.saveScreenshot('account-recovery-code');

    await pressButton(page, common.back);
    await simulateNoSmtp(page);
    await pressButton(page, auth.recovery.send);
    await expect(page.getByText(errors.api.email_not_configured)).toBeVisible();
    await device.saveScreenshot('account-recovery-no-smtp');

    await device.restart();
    await device.signIn(login);
    await page.getByRole('button', { name: auth.signOut.action }).scrollIntoViewIfNeeded();
    await device.saveScreenshot('account-no-family');
  });

  test(`data and security ${variant.name}`, async ({ api, openSignedInDevice }) => {
    const owner = await api.createFamily();
    const bookId = await api.createBook(owner, { title: 'Heidi' });
    await api.createLog(owner, bookId);
    await api.saveReview(owner, bookId, { rating: 5 });
    await api.saveWord(owner, bookId, { headword: 'alp' });
    const device = await openSignedInDevice(owner, variant);
    const { page } = device;
    await page.getByRole('tab', { name: common.tabs.profile }).click();
    await pressButton(page, account.password.title);
    await device.saveScreenshot('account-password');
    await closeSheet(page);
    await device.saveScreenshot('account-groups');

    await pressButton(page, account.devices.title);
    await expect(page.getByText(account.devices.unnamed)).toBeVisible();
    await device.saveScreenshot('account-devices');
    await pressButton(page, common.back);

    await pressButton(page, account.deletion.action);
    await expect(page.getByText(account.deletion.familyCaption)).toBeVisible();
    await device.saveScreenshot('account-deletion-summary');
    await pressButton(page, account.deletion.continue);
    await device.saveScreenshot('account-deletion-password');
    await closeSheet(page);

    await api.addMember(owner);
    await device.returnToForeground();
    await page.getByRole('button', { name: 'Tom Reed' }).waitFor();
    await pressButton(page, account.deletion.action);
    await expect(page.getByText(family.leave.blockedTitle)).toBeVisible();
    await device.saveScreenshot('account-deletion-transfer');
    await closeSheet(page);

    await device.goOffline();
    await pressButton(page, profile.name.edit);
    await fillField(page, auth.displayName.label, 'Anna');
    await pressButton(page, common.save);
    await expect(page.getByRole('dialog')).toBeHidden();
    await pressButton(page, account.export.archive.title);
    await pressButton(page, account.export.confirmUnsynced);
    await expect(page.getByText(errors.offline)).toBeVisible();
    await device.saveScreenshot('account-export-offline');
    await closeSheet(page);

    await pressButton(page, account.devices.title);
    await expect(page.getByText(account.devices.failedTitle)).toBeVisible();
    await device.saveScreenshot('account-devices-offline');
  });
}
