import type { Schemas } from '../../api/types';
import type { ImportSummary } from './importFile';

export type RowNotice = Schemas['ImportSkippedRow'] | Schemas['ImportWarning'];

type Section = 'skipped' | 'warnings';

export type NoticeItem = { key: string } & (
  | { kind: 'heading'; section: Section }
  | { kind: 'notice'; section: Section; notice: RowNotice }
  | { kind: 'remainder'; count: number }
);

function listSectionItems(
  section: Section,
  notices: readonly RowNotice[],
  totalCount: number,
): NoticeItem[] {
  if (totalCount === 0) return [];
  const items: NoticeItem[] = [{ key: section, kind: 'heading', section }];
  for (const notice of notices) {
    items.push({ key: `${notice.row_number}/${notice.reason}`, kind: 'notice', section, notice });
  }
  const count = totalCount - notices.length;
  if (count > 0) items.push({ key: `${section}/remainder`, kind: 'remainder', count });
  return items;
}

/** The skipped rows, then the warnings, as one list. The server truncates each of them. */
export function listNoticeItems(summary: ImportSummary): NoticeItem[] {
  return [
    ...listSectionItems('skipped', summary.skipped_rows, summary.skipped_count),
    ...listSectionItems('warnings', summary.warnings, summary.warning_count),
  ];
}
