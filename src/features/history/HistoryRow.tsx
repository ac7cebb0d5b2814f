import { useNavigation } from '@react-navigation/native';
import BookCheck from 'lucide-react-native/icons/book-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReadingLog } from '../../api/types';
import { Icon } from '../../components/Icon';
import { ListGroupCell } from '../../components/ListGroupCell';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { HistoryEvent } from '../../domain/readingHistory';
import { useFormatters } from '../../i18n/useFormatters';
import type { QueuedWrite } from '../../sync/queuedWrite';
import { useSnapshot } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';
import { BookCover } from '../books/BookCover';
import { FailedWriteActions } from '../sync/FailedWriteActions';
import { WriteStatusPill } from '../sync/WriteStatusPill';

interface HistoryRowProps {
  event: HistoryEvent;
  /** The failed or pending write of a log. */
  write: QueuedWrite | undefined;
  showsMember: boolean;
  /** The rows of a day draw one rounded group between them. */
  isFirst: boolean;
  isLast: boolean;
}

export function HistoryRow({
  event,
  write,
  showsMember,
  isFirst,
  isLast,
}: HistoryRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatList, formatMinutes } = useFormatters();
  const { books, members } = useSnapshot().tables;
  const { book_id: bookId, member_id: memberId } =
    event.type === 'log' ? event.entry.logs[0] : event.completion;
  const title = books.get(bookId)?.title ?? t('growth.removedBook');
  const getName = (id: string): string => members.get(id)?.display_name ?? '';

  function describePosition({ progress_pct: percent, pages_to: page }: ReadingLog): string {
    if (percent !== null) return t('reading.logs.toPercent', { percent });
    return page === null ? '' : t('reading.logs.toPage', { page });
  }

  function listLogDetails(log: ReadingLog, companionIds: string[]): string[] {
    const names = formatList(companionIds.map(getName));
    return [
      names && t('growth.history.companions', { names }),
      log.source === 'manual' ? '' : t(`reading.logs.sources.${log.source}`),
      describePosition(log),
    ];
  }

  const details = [
    showsMember ? getName(memberId) : '',
    ...(event.type === 'log' ? listLogDetails(event.entry.logs[0], event.companionIds) : []),
  ].filter(Boolean);

  return (
    <ListGroupCell isFirst={isFirst} isLast={isLast}>
      <View testID="history-row">
        <Touchable onPress={() => navigation.navigate('BookDetail', { bookId })} style={styles.row}>
          <BookCover title={title} bookId={bookId} width={30} />
          <View style={styles.texts}>
            <Text variant="rowTitle" numberOfLines={2}>
              {title}
            </Text>
            {details.length > 0 && (
              <Text variant="small" color="textSecondary">
                {details.join(' · ')}
              </Text>
            )}
          </View>
          {event.type === 'log' ? (
            <View style={styles.figure}>
              <Text variant="mono">{formatMinutes(event.entry.minutes)}</Text>
              <WriteStatusPill write={write} />
            </View>
          ) : (
            <View style={styles.finished}>
              <Icon icon={BookCheck} size="sm" color="success" />
              <Text variant="label" color="success">
                {t('growth.history.finished')}
              </Text>
            </View>
          )}
        </Touchable>
        {write?.status === 'failed' && <FailedWriteActions write={write} style={styles.failure} />}
      </View>
    </ListGroupCell>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: spacing.xxs },
  figure: { alignItems: 'flex-end', gap: spacing.xs },
  finished: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  failure: { paddingHorizontal: 14, paddingBottom: spacing.md },
}));
