import { expect, type Page } from '@playwright/test';
import { test } from '../support/fixtures';
import { getButton, getVisibleText, logSession, openBook } from '../support/readingSteps';

/** The shelf normalises its search text while it renders, so that search throws. */
async function causeRenderingError(page: Page) {
  await page.evaluate(() => {
    const { normalize } = String.prototype;
    String.prototype.normalize = function (form) {
      if (this.includes('💥')) throw new Error('injected rendering error');
      return normalize.call(this, form);
    };
  });
  await page.getByRole('searchbox').fill('💥');
}

test('a write queued before a rendering error syncs after Try again', async ({
  api,
  openSignedInDevice,
}) => {
  const owner = await api.createFamily();
  await api.createBook(owner, { title: 'Matilda' });
  const device = await openSignedInDevice(owner);
  const { page } = device;
  await openBook(page, 'Matilda');
  await device.goOffline();
  await logSession(page, '25');
  await getButton(page, 'Back').click();
  await causeRenderingError(page);
  await expect(getVisibleText(page, 'Something went wrong')).toBeVisible();

  await getButton(page, 'Try again').click();
  await expect(page.getByRole('button', { name: /^Offline · .* waiting/ })).toBeVisible();
  await device.goOnline();

  await expect
    .poll(async () => (await api.fetchFamilyRows(owner)).reading_logs)
    .toMatchObject([{ seconds: 25 * 60 }]);
});
