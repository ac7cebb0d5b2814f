import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReadingLog } from '../../api/types';
import { Icon } from '../../components/Icon';
import { ListGroupCell } from '../../components/ListGroupCell';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { LogEntry } from '../../domain/logEntries';
import { listCompanions } from '../../domain/logGroups';
import { useFormatters } from '../../i18n/useFormatters';
import { useCurrentMemberId, useSnapshot, useUnsyncedWriteLookup } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';
import { MemberAvatar } from '../family/MemberAvatar';
import { FailedWriteActions } from '../sync/FailedWriteActions';
import { WriteStatusPill } from '../sync/WriteStatusPill';

interface LogRowProps {
  entry: LogEntry;
  today: string;
  /** The rows of a list draw one rounded group between them. */
  isFirst: boolean;
  isLast: boolean;
  onEdit: (log: ReadingLog) => void;
}

export function LogRow({ entry, today, isFirst, isLast, onEdit }: LogRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatList, formatMinutes, formatRelativeDate } = useFormatters();
  const findUnsyncedWrite = useUnsyncedWriteLookup();
  const [log] = entry.logs;
  const { tables } = useSnapshot();
  const companionNames = listCompanions(tables, entry.logs).map(
    (companion) => companion.display_name,
  );
  const member = tables.members.get(log.member_id);
  const isOwn = log.member_id === useCurrentMemberId();
  const isManual = log.source === 'manual';
  const writes = entry.logs.map(({ id }) => findUnsyncedWrite('reading_logs', id));
  const failedWrite = writes.find((queued) => queued?.status === 'failed');

  const attribution = [isOwn ? t('common.you') : member?.display_name];
  if (companionNames.length > 0) {
    attribution.push(t('children.together.withNames', { names: formatList(companionNames) }));
  }
  if (log.source !== 'manual') attribution.push(t(`reading.logs.sources.${log.source}`));
  const details = [formatRelativeDate(log.date, today)];
  if (log.progress_pct !== null) {
    details.push(t('reading.logs.toPercent', { percent: log.progress_pct }));
  } else if (log.pages_to !== null) {
    details.push(t('reading.logs.toPage', { page: log.pages_to }));
  }

  const content = (
    <>
      <MemberAvatar memberId={log.member_id} size={30} />
      <View style={styles.texts}>
        <Text color="textSecondary" numberOfLines={2}>
          <Text variant="cardTitle">{formatMinutes(entry.minutes)}</Text>
          {` · ${attribution.join(' · ')}`}
        </Text>
        <Text variant="mono" color="textSecondary">
          {details.join(' · ')}
        </Text>
      </View>
      <WriteStatusPill write={failedWrite ?? writes.find(Boolean)} />
      {isOwn && <Icon icon={isManual ? ChevronRight : Trash} size="sm" color="textSecondary" />}
    </>
  );

  return (
    <ListGroupCell testID="log-row" isFirst={isFirst} isLast={isLast}>
      {isOwn ? (
        <Touchable
          accessibilityHint={t(isManual ? 'reading.logs.editHint' : 'reading.logs.deleteHint')}
          onPress={() => onEdit(log)}
          style={styles.row}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.row}>
          {content}
        </View>
      )}
      <FailedWriteActions write={failedWrite} style={styles.failure} />
    </ListGroupCell>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  failure: { paddingHorizontal: 14, paddingBottom: spacing.md },
}));
