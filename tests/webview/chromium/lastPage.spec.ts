import { expect } from '@playwright/test';
import {
  expectWholeLastPage,
  LAST_PAGE_CASES,
  LONG_BOOK,
  readToLastPage,
} from '../support/lastPage';
import { test } from '../support/ReaderDriver';

for (const { name, options } of LAST_PAGE_CASES) {
  test(`R2: the last page is whole at ${name}`, async ({ page, server }, { project }) => {
    await page.goto(server.harnessUrl);
    const result = await page.evaluate(readToLastPage, {
      ...server.addBook(LONG_BOOK),
      ...options,
    });
    expect(result.devicePixelRatio).toBe(project.metadata.devicePixelRatio ?? 1);
    expectWholeLastPage(result);
  });
}
