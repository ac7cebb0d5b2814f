import { expect, type Page } from '@playwright/test';
import { openBookForm } from '../support/addBookSteps';
import { test } from '../support/fixtures';
import {
  getBookTiles,
  getButton,
  getVisibleLabel,
  getVisibleText,
  openBook,
  selectOption,
} from '../support/readingSteps';

async function chooseMenuItem(page: Page, name: string) {
  await getButton(page, 'Book options').click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

test('W3: searching for 王子 offline finds 小王子', async ({ api, openSignedInDevice }) => {
  const owner = await api.createFamily();
  await api.createBook(owner, { title: '小王子' });
  await api.createBook(owner, { title: '西游记' });
  const device = await openSignedInDevice(owner);
  await expect(getBookTiles(device.page)).toHaveCount(2);
  await device.goOffline();

  await device.page.getByRole('searchbox').fill('王子');

  await expect(getBookTiles(device.page)).toHaveText([/小王子/]);
});

test('a search with no match offers to show every book', async ({ api, openSignedInDevice }) => {
  const owner = await api.createFamily();
  await api.createBook(owner, { title: 'Matilda' });
  const { page } = await openSignedInDevice(owner);
  await page.getByRole('searchbox').pressSequentially('heidi');
  await expect(page.getByRole('searchbox')).toHaveValue('heidi');
  await getButton(page, 'Show all books').click();
  await expect(getBookTiles(page)).toHaveCount(1);
});

test('a status chip shows the books with that status', async ({ api, openSignedInDevice }) => {
  const owner = await api.createFamily();
  await api.createBook(owner, { title: 'Matilda' });
  await api.setStatus(owner, await api.createBook(owner, { title: 'Heidi' }), { status: 'paused' });
  const { page } = await openSignedInDevice(owner);
  await selectOption(page, 'Paused 1');
  await expect(getBookTiles(page)).toHaveText([/Heidi/]);
});

test('the filter sheet combines format and adder', async ({ api, openSignedInDevice }) => {
  const anna = await api.createFamily();
  const tom = await api.addMember(anna);
  await api.createBook(anna, { title: 'Matilda' });
  await api.createBook(tom, { title: 'Heidi' });
  await api.createBook(tom, { title: 'Kim', has_paper_copy: false });
  const { page } = await openSignedInDevice(anna);

  await getButton(page, 'Filter and sort').click();
  await page.getByRole('checkbox', { name: 'Paper' }).click();
  await selectOption(page, 'Tom Reed');
  await getButton(page, 'Show 1 book').click();

  await expect(getBookTiles(page)).toHaveText([/Heidi/]);
});

test('a failed first sync says so until a later one succeeds', async ({ api, openDevice }) => {
  const owner = await api.createFamily();
  await api.createBook(owner, { title: 'Matilda' });
  const device = await openDevice();
  await device.page.route('**/api/sync*', (route) => route.abort());
  await device.signIn(owner);
  await expect(device.page.getByRole('heading', { name: 'Not on this device yet' })).toBeVisible();

  await device.page.unroute('**/api/sync*');
  await device.returnToForeground();

  await expect(getBookTiles(device.page)).toHaveCount(1);
});

test('invalid book fields each show their error', async ({ api, openSignedInDevice }) => {
  const { page } = await openSignedInDevice(await api.createFamily());
  await openBookForm(page);
  await getVisibleLabel(page, 'Pages').fill('0');
  await getVisibleLabel(page, 'ISBN').fill('978-0-14-032872-2');
  await getButton(page, 'Add to shelf').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter the book’s title.',
    'Enter a whole number from 1 to 20000.',
    'Check the 10 or 13 digits beside the barcode.',
  ]);
});

test('a duplicate shows a warning and can still be added', async ({ api, openSignedInDevice }) => {
  const owner = await api.createFamily();
  await api.createBook(owner, { title: 'Matilda' });
  const { page } = await openSignedInDevice(owner);
  await openBookForm(page);
  await getVisibleLabel(page, 'Title').fill('matilda');
  await expect(page.getByRole('alert')).toContainText('Already on your shelf');

  await getButton(page, 'Add to shelf').click();

  await expect.poll(async () => (await api.fetchFamilyRows(owner)).books).toHaveLength(2);
});

test('leaving Add Book asks before it discards typed text', async ({ api, openSignedInDevice }) => {
  const { page } = await openSignedInDevice(await api.createFamily());
  await openBookForm(page);
  await getVisibleLabel(page, 'Title').fill('Matil');

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getVisibleLabel(page, 'Title')).toHaveValue('Matil');

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await expect(getButton(page, 'By hand')).toBeVisible();
});

test('a book added offline is pending until it syncs', async ({ api, openSignedInDevice }) => {
  const device = await openSignedInDevice(await api.createFamily());
  const { page } = device;
  await openBookForm(page);
  await device.goOffline();
  await getVisibleLabel(page, 'Title').fill('Matilda');
  await getButton(page, 'Add to shelf').click();
  await expect(page.getByRole('heading', { name: 'Matilda' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Matilda, Want, Pending')).toBeVisible();

  await device.goOnline();

  await expect(getButton(page, 'Matilda, Want')).toBeVisible();
});

test('editing the title changes no other field', async ({ api, openSignedInDevice }) => {
  const owner = await api.createFamily();
  const authors = ['Kurt Vonnegut, Jr.'];
  await api.createBook(owner, { title: 'Cats Cradle', authors });
  const { page } = await openSignedInDevice(owner);
  await openBook(page, 'Cats Cradle');

  await chooseMenuItem(page, 'Edit book');
  await getVisibleLabel(page, 'Title').fill('Cat’s Cradle');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Cat’s Cradle' })).toBeVisible();
  await expect
    .poll(async () => (await api.fetchFamilyRows(owner)).books)
    .toMatchObject([{ title: 'Cat’s Cradle', authors }]);
});

test("a member has no options for another member's book", async ({ api, openSignedInDevice }) => {
  const anna = await api.createFamily();
  await api.createBook(anna, { title: 'Matilda' });
  const { page } = await openSignedInDevice(await api.addMember(anna));
  await openBook(page, 'Matilda');
  await expect(getButton(page, 'Book options')).toBeHidden();
});

test('an archived book moves from the shelf to the archive', async ({
  api,
  openSignedInDevice,
}) => {
  const owner = await api.createFamily();
  await api.createBook(owner, { title: 'Matilda' });
  const { page } = await openSignedInDevice(owner);
  await openBook(page, 'Matilda');

  await chooseMenuItem(page, 'Archive');
  await expect(getVisibleText(page, 'Archived')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Show archived books').click();

  await expect(getBookTiles(page)).toHaveText([/Matilda/]);
});

test('deleting a book names whose logs go, then removes it', async ({
  api,
  openSignedInDevice,
}) => {
  const anna = await api.createFamily();
  const tom = await api.addMember(anna);
  const bookId = await api.createBook(anna, { title: 'Matilda' });
  await api.createLog(anna, bookId);
  await api.createLog(tom, bookId);
  await api.createLog(tom, bookId);
  const { page } = await openSignedInDevice(anna);
  await openBook(page, 'Matilda');

  await chooseMenuItem(page, 'Delete book');
  await expect(page.getByRole('dialog')).toContainText(/Anna Reed1 log.*Tom Reed2 logs/);
  await getButton(page, 'Delete for good').click();

  await expect(page.getByRole('heading', { name: 'No books yet' })).toBeVisible();
});

test('deleting a book offline shows Offline', async ({ api, openSignedInDevice }) => {
  const owner = await api.createFamily();
  await api.createBook(owner, { title: 'Matilda' });
  const device = await openSignedInDevice(owner);
  await openBook(device.page, 'Matilda');
  await device.goOffline();
  await chooseMenuItem(device.page, 'Delete book');
  await expect(device.page.getByRole('dialog').getByRole('alert')).toContainText('Offline');
});

test('an open book that another member deletes says so', async ({ api, openSignedInDevice }) => {
  const anna = await api.createFamily();
  const bookId = await api.createBook(anna, { title: 'Matilda' });
  const device = await openSignedInDevice(await api.addMember(anna));
  await openBook(device.page, 'Matilda');

  await anna.client.DELETE('/books/{book_id}', { params: { path: { book_id: bookId } } });
  await device.returnToForeground();

  await expect(device.page.getByRole('heading', { name: 'This book was deleted' })).toBeVisible();
});
