import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { getButton, getVisibleText, selectOption } from '../support/readingSteps';
import { getCards, getTextbox, openBookTab, saveEditor } from '../support/reviewSteps';

test('check 10: a public review is visible signed out until it is set back to family', async ({
  api,
  openDevice,
  openSignedInDevice,
}) => {
  const owner = await api.createFamily();
  await api.createBook(owner, { title: 'Matilda' });
  const { page } = await openSignedInDevice(owner);
  await openBookTab(page, 'Matilda', 'Reviews');
  await getButton(page, 'Write a review').click();
  await selectOption(page, '5 stars');
  await getTextbox(page, 'Your review').fill('Small, clever and brave.');
  await page.getByRole('switch', { name: 'Public' }).check();
  await saveEditor(page);
  await getButton(page, 'Copy link').click();

  const { page: visitorPage } = await openDevice();
  await visitorPage.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(visitorPage.getByText('Small, clever and brave.')).toBeVisible();

  await getButton(page, 'Options for your review').click();
  await getButton(page, 'Edit review').click();
  await page.getByRole('switch', { name: 'Public' }).uncheck();
  await saveEditor(page);
  await expect(getCards(page, 'review')).not.toContainText(/public|pending/i);
  await visitorPage.reload();
  await expect(visitorPage.getByRole('heading', { name: 'No longer shared' })).toBeVisible();
});

test('check 11: an excerpt saved offline is pending, then reaches the other member', async ({
  api,
  openSignedInDevice,
}) => {
  const owner = await api.createFamily();
  const member = await api.addMember(owner);
  await api.createBook(owner, { title: 'Matilda' });
  const device = await openSignedInDevice(owner);
  const { page } = device;
  await openBookTab(page, 'Matilda', 'Excerpts');
  await expect(getVisibleText(page, 'No excerpts yet')).toBeVisible();

  await device.goOffline();
  await getButton(page, 'Add excerpt').click();
  await getTextbox(page, 'Excerpt').fill('Never do anything by halves.');
  await saveEditor(page);
  await expect(getCards(page, 'excerpt')).toContainText('Pending');
  await device.goOnline();
  await expect(getCards(page, 'excerpt')).not.toContainText('Pending');

  const { page: memberPage } = await openSignedInDevice(member);
  await openBookTab(memberPage, 'Matilda', 'Excerpts');
  await expect(getCards(memberPage, 'excerpt')).toContainText(/Anna Reed.*by halves/);
});
