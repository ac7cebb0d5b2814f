import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { countEntriesByMember } from '../../domain/logEntries';
import { useFormatters } from '../../i18n/useFormatters';
import { useActiveMembers, useSnapshot } from '../../sync/hooks';
import { radii, sizes } from '../../theme/tokens';
import { MemberAvatar } from '../family/MemberAvatar';
import { useLogEntries } from '../reading/useLogEntries';
import { useBookItems } from '../reviews/useBookItems';

/** Whose logs, reviews and excerpts are deleted with a book. */
export function DeletedHistoryCounts({ bookId }: { bookId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const members = useActiveMembers();
  const logCounts = countEntriesByMember(useLogEntries(bookId));
  const itemsByKind = useBookItems(bookId);

  function describeCounts(memberId: string): string {
    const logCount = logCounts.get(memberId) ?? 0;
    const descriptions: string[] = [];
    if (logCount > 0) descriptions.push(t('books.delete.logCount', { count: logCount }));
    for (const kind of ['review', 'excerpt'] as const) {
      const count = itemsByKind[kind].filter((item) => item.member_id === memberId).length;
      if (count > 0) descriptions.push(t(`reviews.${kind}.count`, { count }));
    }
    return formatList(descriptions);
  }

  if (!useSnapshot().isHistoryLoaded) {
    return (
      <>
        <Text variant="small" color="textSecondary">
          {t('reviews.deleteBook.counting')}
        </Text>
        <Skeleton height={sizes.row} radius={radii.group} />
      </>
    );
  }
  const rows = members
    .map((member) => ({ member, counts: describeCounts(member.id) }))
    .filter(({ counts }) => counts !== '');
  if (rows.length === 0) return null;

  return (
    <ListGroup caption={t('books.delete.logsCaption')}>
      {rows.map(({ member, counts }) => (
        <ListRow
          key={member.id}
          leading={<MemberAvatar memberId={member.id} />}
          title={member.display_name}
          subtitle={counts}
        />
      ))}
    </ListGroup>
  );
}
