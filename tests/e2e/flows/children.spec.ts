import { expect, type Page } from '@playwright/test';
import { audio } from '../../../src/i18n/en/audio';
import {
  chooseProfile,
  createChild,
  enterPin,
  openTab,
  readPairingCode,
  switchProfile,
} from '../support/childSteps';
import { getAudioOutput } from '../support/deviceControls';
import { test } from '../support/fixtures';
import { AUDIOBOOK_TITLE, createAudiobook, expectAudible } from '../support/listeningSteps';
import { getButton, getVisibleText, logSession, openBook } from '../support/readingSteps';

async function pressRow(page: Page, name: string) {
  await page.getByRole('button', { name }).last().click();
}

async function setPin(page: Page, pin: string) {
  await openTab(page, 'Profile');
  await pressRow(page, 'Profile PIN');
  await enterPin(page, pin + pin);
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('an appointed guardian adds a child and removes it', async ({ api, openSignedInDevice }) => {
  const owner = await api.createFamily();
  const member = await api.addMember(owner);
  const { page: ownerPage } = await openSignedInDevice(owner);
  await openTab(ownerPage, 'Profile');
  await pressRow(ownerPage, 'Tom Reed');
  await pressRow(ownerPage, 'Make guardian');
  await expect(getVisibleText(ownerPage, 'Make Tom Reed a guardian?')).toBeVisible();
  await pressRow(ownerPage, 'Make guardian');
  await expect(getVisibleText(ownerPage, 'Tom Reed is now a guardian')).toBeVisible();

  const { page } = await openSignedInDevice(member);
  await openTab(page, 'Profile');
  await pressRow(page, 'Add a child');
  await page.getByLabel('Child’s name').fill('Ben');
  await getButton(page, 'Add child').click();
  await getButton(page, 'Remove profile').click();
  await getButton(page, 'Remove').click();

  await expect(getButton(page, 'Add a child')).toBeVisible();
  const { members } = await api.fetchFamilyRows(owner);
  expect(members.filter((row) => row.is_child)).toMatchObject([{ is_active: false }]);
});

test('an offline switch survives a restart, and logs for the child', async ({
  api,
  openSignedInDevice,
}) => {
  const owner = await api.createFamily();
  const child = await createChild(owner, 'Ben');
  await api.createBook(owner, { title: 'Matilda' });
  const device = await openSignedInDevice(owner);
  const { page } = device;
  await openBook(page, 'Matilda');
  await getButton(page, 'Back').click();
  await device.goOffline();

  await switchProfile(page, 'Ben');
  await device.restart();
  await openBook(page, 'Matilda');
  await logSession(page, '15');
  await device.goOnline();

  await expect
    .poll(async () => (await api.fetchFamilyRows(owner)).reading_logs)
    .toMatchObject([{ member_id: child.memberId, seconds: 900 }]);
});

test("a child sees none of the guardian's controls or changes", async ({
  api,
  openSignedInDevice,
}) => {
  const owner = await api.createFamily();
  await createChild(owner, 'Ben');
  await api.createBook(owner, { title: 'Matilda' });
  const device = await openSignedInDevice(owner);
  const { page } = device;
  await openBook(page, 'Matilda');
  await device.goOffline();
  await logSession(page, '15');
  await getButton(page, 'Back').click();

  await switchProfile(page, 'Ben');
  await openTab(page, 'Profile');

  await expect(getButton(page, 'Unsynced changes')).toBeVisible();
  await expect(page.getByTestId('invite-code')).toHaveCount(0);
  await expect(page.getByRole('button', { name: /Sign out|family|Add a child/ })).toHaveCount(0);
});

test("P3: switching stops playback, and the position stays the listener's", async ({
  api,
  openSignedInDevice,
}) => {
  const { owner, bookId } = await createAudiobook(api);
  await createChild(owner, 'Ben');
  const { page } = await openSignedInDevice(owner);
  await openBook(page, AUDIOBOOK_TITLE);
  await page.getByRole('button', { name: /^Listen/ }).click();
  await expectAudible(page);
  await getButton(page, audio.player.minimize).click();
  await getButton(page, 'Back').click();

  await switchProfile(page, 'Ben');

  await expect.poll(async () => (await getAudioOutput(page)).isPlaying).toBe(false);
  await expect
    .poll(async () => (await api.fetchFamilyRows(owner)).reading_states)
    .toMatchObject([
      { member_id: owner.memberId, book_id: bookId, position_updated_at: expect.any(String) },
    ]);
});

test('the PIN guards the way back to the guardian', async ({ api, openSignedInDevice }) => {
  const owner = await api.createFamily();
  await createChild(owner, 'Ben');
  const { page } = await openSignedInDevice(owner);
  await setPin(page, '2468');
  await switchProfile(page, 'Ben');

  await chooseProfile(page, 'Anna Reed');
  await enterPin(page, '1111');
  await expect(page.getByText('Wrong PIN. Try again.')).toBeVisible();
  await enterPin(page, '2468');

  await expect(page.getByTestId('invite-code')).toBeVisible();
});

test('signing out clears a forgotten PIN', async ({ api, openSignedInDevice }) => {
  const owner = await api.createFamily();
  await createChild(owner, 'Ben');
  const device = await openSignedInDevice(owner);
  const { page } = device;
  await setPin(page, '2468');
  await switchProfile(page, 'Ben');

  await chooseProfile(page, 'Anna Reed');
  await getButton(page, 'Forgot it? Sign out').click();
  await getButton(page, 'Sign out').click();
  await device.signIn(owner);
  await openTab(page, 'Profile');

  await expect(page.getByRole('button', { name: /^Profile PIN.*Off$/ })).toBeVisible();
});

test("a child's device works from pairing until it is revoked", async ({
  api,
  openDevice,
  openSignedInDevice,
}) => {
  const owner = await api.createFamily();
  await createChild(owner, 'Ben');
  const { page } = await openSignedInDevice(owner);
  await openTab(page, 'Profile');
  await pressRow(page, 'Ben');
  await getButton(page, 'Pair a device').click();

  const tablet = await openDevice();
  await getButton(tablet.page, 'Set up a child’s device').click();
  await tablet.page.getByLabel('Pairing code').fill(await readPairingCode(page));
  await getButton(tablet.page, 'Pair this device').click();
  await openTab(tablet.page, 'Profile');
  await expect(getVisibleText(tablet.page, 'Child profile')).toBeVisible();

  await getButton(page, 'Done').click();
  await page.getByRole('button', { name: /^Revoke / }).click();
  await getButton(page, 'Revoke').click();
  await expect(getVisibleText(page, 'Device revoked')).toBeVisible();
  await tablet.returnToForeground();

  await expect(tablet.page.getByText('Ask a guardian for a new code.')).toBeVisible();
});

test("a guardian makes a child's review public", async ({ api, openSignedInDevice }) => {
  const owner = await api.createFamily();
  const bookId = await api.createBook(owner, { title: 'Matilda' });
  const child = await createChild(owner, 'Ben');
  await owner.client.PUT('/books/{book_id}/review', {
    params: { path: { book_id: bookId } },
    body: {
      member_id: child.memberId,
      rating: 5,
      text: 'Funny!',
      changed_at: new Date().toISOString(),
    },
  });
  const { page } = await openSignedInDevice(owner);
  await openBook(page, 'Matilda');

  await getVisibleText(page, 'Reviews').click();
  await page.getByTestId('review-card').getByRole('button').click();
  await pressRow(page, 'Make public');

  await expect
    .poll(async () => (await api.fetchFamilyRows(owner)).reviews)
    .toMatchObject([{ share_id: expect.any(String) }]);
});
