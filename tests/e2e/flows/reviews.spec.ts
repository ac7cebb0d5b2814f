import { expect } from '@playwright/test';
import type { ApiMember } from '../../../dev/demo/apiActions';
import {
  createExcerpt,
  publishShare,
  saveReview,
  uploadFile,
} from '../../../dev/demo/contentActions';
import { buildEpub } from '../../../dev/epub/buildEpub';
import { getSystemActivity, launchWithLink, openLink } from '../support/deviceControls';
import { test as baseTest } from '../support/fixtures';
import { getButton, getVisibleText, openBook, selectOption } from '../support/readingSteps';
import {
  buildDeepLink,
  getCards,
  getTextbox,
  refuseExcerpts,
  openBookTab,
  saveEditor,
} from '../support/reviewSteps';

const test = baseTest.extend<{ family: { owner: ApiMember; bookId: string } }>({
  family: async ({ api }, provide) => {
    const owner = await api.createFamily();
    await provide({ owner, bookId: await api.createBook(owner, { title: 'Matilda' }) });
  },
});

async function createPublicReview({ owner, bookId }: { owner: ApiMember; bookId: string }) {
  const reviewId = await saveReview(owner, bookId, { rating: 4, text: 'Wickedly funny.' });
  return publishShare(owner, 'review', reviewId);
}

test('the Reviews tab shows the average, with options on the own review only', async ({
  api,
  family: { owner, bookId },
  openSignedInDevice,
}) => {
  await saveReview(owner, bookId, { rating: 5 });
  await saveReview(await api.addMember(owner), bookId, { rating: 4 });
  const { page } = await openSignedInDevice(owner);
  await openBookTab(page, 'Matilda', 'Reviews');

  await expect(page.getByTestId('average-rating')).toContainText('4.5Family average · 2 reviews');
  await expect(getCards(page, 'review')).toHaveCount(2);
  await expect(getButton(page, 'Options for your review')).toHaveCount(1);
});

test('over-long text gets a message and is kept', async ({ family, openSignedInDevice }) => {
  const text = '📚'.repeat(2001);
  const { page } = await openSignedInDevice(family.owner);
  await openBookTab(page, 'Matilda', 'Excerpts');
  await getButton(page, 'Add excerpt').click();
  await getTextbox(page, 'Excerpt').fill(text);
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, '2,001 / 2,000')).toBeVisible();
  await expect(getVisibleText(page, /1 character too long/)).toBeVisible();
  await expect(getTextbox(page, 'Excerpt')).toHaveValue(text);
});

test('a draft survives Back and a restart, until it is discarded', async ({
  family,
  openSignedInDevice,
}) => {
  const device = await openSignedInDevice(family.owner);
  const { page } = device;
  await openBookTab(page, 'Matilda', 'Reviews');
  await getButton(page, 'Write a review').click();
  await selectOption(page, '3 stars');
  await getTextbox(page, 'Your review').fill('Half a thought');
  await getButton(page, 'Back').click();
  await getButton(page, 'Write a review').click();
  await expect(getTextbox(page, 'Your review')).toHaveValue('Half a thought');

  await device.restart();
  await openBookTab(page, 'Matilda', 'Reviews');
  await getButton(page, 'Write a review').click();
  await expect(getTextbox(page, 'Your review')).toHaveValue('Half a thought');
  await expect(page.getByRole('radio', { name: '3 stars' })).toBeChecked();

  await getButton(page, 'Discard draft').click();
  await getButton(page, 'Discard').click();
  await expect(getTextbox(page, 'Your review')).toHaveValue('');
});

test('a saved excerpt appears as typed and leaves no draft', async ({
  family,
  openSignedInDevice,
}) => {
  const text = '<b>bold</b> {{name}} &amp; 👨‍👩‍👧\n\nمرحبا بالعالم';
  const { page } = await openSignedInDevice(family.owner);
  await openBookTab(page, 'Matilda', 'Excerpts');
  await getButton(page, 'Add excerpt').click();
  await getTextbox(page, 'Excerpt').fill(text);
  await saveEditor(page);
  expect(await getCards(page, 'excerpt').innerText()).toContain(text);

  await getButton(page, 'Add excerpt').click();
  await expect(getTextbox(page, 'Excerpt')).toHaveValue('');
});

test('an author edits, then deletes an excerpt', async ({ family, openSignedInDevice }) => {
  await createExcerpt(family.owner, family.bookId, { text: 'You are not alone.' });
  const { page } = await openSignedInDevice(family.owner);
  await openBookTab(page, 'Matilda', 'Excerpts');
  await getButton(page, 'Options for your excerpt').click();
  await getButton(page, 'Edit excerpt').click();
  await getTextbox(page, 'Page or location').fill('p. 21');
  await saveEditor(page);
  await expect(getCards(page, 'excerpt')).toContainText('You are not alone.p. 21');

  await getButton(page, 'Options for your excerpt').click();
  await getButton(page, 'Delete excerpt').click();
  await getButton(page, 'Delete').click();
  await expect(getVisibleText(page, 'No excerpts yet')).toBeVisible();
});

test('a refused excerpt is marked, and can be retried', async ({ family, openSignedInDevice }) => {
  const { page } = await openSignedInDevice(family.owner);
  await refuseExcerpts(page);
  await openBookTab(page, 'Matilda', 'Excerpts');
  await getButton(page, 'Add excerpt').click();
  await getTextbox(page, 'Excerpt').fill('You are not alone.');
  await saveEditor(page);
  await expect(getCards(page, 'excerpt')).toContainText('Failed');

  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await expect(getCards(page, 'excerpt')).not.toContainText(/Failed|Pending/);
});

test('an excerpt from the reader offers Open in book once the book has an EPUB', async ({
  family: { owner, bookId },
  openSignedInDevice,
}) => {
  await createExcerpt(owner, bookId, { text: 'Typed in' });
  await createExcerpt(owner, bookId, { text: 'Selected', epub_cfi: 'epubcfi(/6/2!/4/2/1:0)' });
  const device = await openSignedInDevice(owner);
  const { page } = device;
  await openBookTab(page, 'Matilda', 'Excerpts');
  await expect(getCards(page, 'excerpt')).toHaveCount(2);
  await expect(getButton(page, 'Open in book')).toBeHidden();

  const bytes = buildEpub({ chapters: [{ title: 'One', body: '<p>Selected</p>' }] });
  await uploadFile(owner, bookId, { kind: 'epub', fileName: 'matilda.epub', bytes });
  await device.returnToForeground();
  await expect(getButton(page, 'Open in book')).toHaveCount(1);
});

test('a link can be shared only once it has synced', async ({ family, openSignedInDevice }) => {
  await saveReview(family.owner, family.bookId, { rating: 4 });
  const device = await openSignedInDevice(family.owner);
  const { page } = device;
  await openBookTab(page, 'Matilda', 'Reviews');
  await getButton(page, 'Options for your review').click();
  await device.goOffline();
  await page.getByRole('button', { name: 'Make public' }).click();
  await expect(getCards(page, 'review')).toContainText('will be ready once this has synced');
  await expect(getButton(page, 'Share')).toBeHidden();

  await device.goOnline();
  await getButton(page, 'Share').click();
  const { sharedTexts } = await getSystemActivity(page);
  expect(sharedTexts).toEqual([expect.stringMatching(/\/public\/[0-9a-f]{64}$/)]);
});

test('Profile lists an item unshared offline until that syncs', async ({
  family,
  openSignedInDevice,
}) => {
  await createPublicReview(family);
  const device = await openSignedInDevice(family.owner);
  const { page } = device;
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Shared publicly' }).click();
  await getButton(page, 'Stop sharing').click();
  await device.goOffline();
  await expect(page.getByRole('dialog')).toContainText('stays public until this change syncs');
  await page.getByRole('dialog').getByRole('button', { name: 'Stop sharing' }).click();
  await expect(page.getByTestId('public-item')).toContainText('Still public');

  await device.goOnline();
  await expect(getVisibleText(page, 'Nothing is public')).toBeVisible();
});

test('a launch link opens the share while signed out', async ({ family, openDevice }) => {
  const shareId = await createPublicReview(family);
  const { page } = await openDevice();
  await launchWithLink(page, buildDeepLink(page, shareId));
  await expect(page.getByTestId('public-share')).toContainText(/Matilda.*funny.*Anna Reed/);
  await expect(getVisibleText(page, `From ${new URL(page.url()).host}`)).toBeVisible();

  await getButton(page, 'Close').click();
  await expect(page.getByTestId('public-share')).toBeHidden();
});

test('a link opens above a sheet, and is loaded again each time', async ({
  family,
  openSignedInDevice,
}) => {
  const shareId = await createPublicReview(family);
  const { page } = await openSignedInDevice(family.owner);
  await openBook(page, 'Matilda');
  await getButton(page, 'Log session').click();
  await openLink(page, buildDeepLink(page, shareId));
  await page.getByTestId('public-share').click();

  await family.owner.client.DELETE('/shares/{share_id}', {
    params: { path: { share_id: shareId }, query: { member_id: family.owner.memberId } },
  });
  await openLink(page, buildDeepLink(page, shareId));
  await expect(getVisibleText(page, 'No longer shared')).toBeVisible();
});

test('a link opened offline can be retried', async ({ family, openDevice }) => {
  const shareId = await createPublicReview(family);
  const device = await openDevice();
  const { page } = device;
  await getButton(page, 'Sign in').waitFor();
  await device.goOffline();
  await openLink(page, buildDeepLink(page, shareId));
  await expect(getVisibleText(page, 'Offline')).toBeVisible();

  await device.goOnline();
  await getButton(page, 'Retry').click();
  await expect(page.getByTestId('public-share')).toBeVisible();
});

test('deleting a book counts each member’s logs, reviews and excerpts', async ({
  api,
  family: { owner, bookId },
  openSignedInDevice,
}) => {
  await api.createLog(owner, bookId);
  await saveReview(owner, bookId, { rating: 5 });
  await createExcerpt(await api.addMember(owner), bookId, { text: 'You are not alone.' });
  const { page } = await openSignedInDevice(owner);
  await openBook(page, 'Matilda');
  await getButton(page, 'Book options').click();
  await getButton(page, 'Delete book').click();
  await expect(page.getByRole('dialog')).toContainText(
    /Anna Reed1 log, 1 review.*Tom Reed1 excerpt/,
  );
});
