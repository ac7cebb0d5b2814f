import { expect } from '@playwright/test';
import { resources } from '../../../src/i18n/resources';
import { test } from '../support/fixtures';
import { screenshotVariants } from '../support/screenshotVariants';

for (const variant of screenshotVariants) {
  const { auth, family } = resources[variant.language].translation;

  test(`welcome and account forms ${variant.name}`, async ({ openDevice }) => {
    const device = await openDevice(variant);
    const { page } = device;
    const signUpButton = page.getByRole('button', { name: auth.signUp.action });
    await expect(signUpButton).toBeVisible();
    await device.saveScreenshot('welcome');

    await signUpButton.click();
    await device.saveScreenshot('sign-up');
    await signUpButton.click();
    await expect(page.getByRole('alert')).toHaveCount(3);
    await device.saveScreenshot('sign-up-invalid');

    await page.getByRole('button', { name: auth.signUp.switchAction }).click();
    await device.saveScreenshot('sign-in');
    await page.getByLabel(auth.email.label).fill('anna@reed.example');
    await page.getByLabel(auth.password.label, { exact: true }).fill('not-the-password');
    await device.setServerReachable(false);
    await page.getByRole('button', { name: auth.signIn.action, exact: true }).click();
    await expect(page.getByRole('alert')).toBeVisible();
    await device.saveScreenshot('sign-in-unreachable');
  });

  test(`family setup ${variant.name}`, async ({ api, openSignedInDevice }) => {
    const device = await openSignedInDevice(await api.createAccount(), variant);
    const { page } = device;
    await expect(page.getByLabel(family.create.nameLabel)).toBeVisible();
    await device.saveScreenshot('family-create');

    await page.getByRole('radio', { name: family.join.mode }).click();
    await page.getByLabel(family.join.codeLabel).fill('k7mq');
    await device.saveScreenshot('family-join');
    await page.getByRole('button', { name: family.join.action }).click();
    await expect(page.getByRole('alert')).toBeVisible();
    await device.saveScreenshot('family-join-invalid');
  });

  test(`removed member and ended session ${variant.name}`, async ({ api, openSignedInDevice }) => {
    const owner = await api.createFamily();
    const member = await api.addMember(owner);
    const device = await openSignedInDevice(member, variant);
    const { page } = device;
    await owner.client.DELETE('/members/{member_id}', {
      params: { path: { member_id: member.memberId } },
    });
    await device.returnToForeground();
    await expect(page.getByText(family.setup.removed)).toBeVisible();
    await device.saveScreenshot('family-removed');

    await page.route('**/api/auth/refresh', (route) =>
      route.fulfill({
        status: 401,
        json: { code: 'invalid_refresh_token', message: '', fields: {} },
      }),
    );
    await page.getByLabel(family.create.nameLabel).fill('Reed');
    await page.route('**/api/family', (route) =>
      route.fulfill({ status: 401, json: { code: 'not_authenticated', message: '', fields: {} } }),
    );
    await page.getByRole('button', { name: family.create.action, exact: true }).click();
    await expect(page.getByText(auth.signIn.sessionExpired)).toBeVisible();
    await device.saveScreenshot('sign-in-expired');
  });
}
