import { listNoticeItems } from '../../../src/features/imports/noticeItems';

const noNotices = { skipped_count: 0, skipped_rows: [], warning_count: 0, warnings: [] };

test('a section without notices has no heading', () => {
  expect(listNoticeItems(noNotices)).toEqual([]);
});

test('a truncated section ends with the number of omitted notices', () => {
  const notice = { row_number: 2, title: '', reason: 'missing_title' };

  const items = listNoticeItems({ ...noNotices, skipped_count: 3, skipped_rows: [notice] });

  expect(items).toMatchObject([
    { kind: 'heading', section: 'skipped' },
    { kind: 'notice', notice },
    { kind: 'remainder', count: 2 },
  ]);
});
