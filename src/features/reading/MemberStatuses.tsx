import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '../../components/Text';
import { getReadingState } from '../../domain/readingState';
import { useActiveMembers, useCurrentMemberId, useSnapshot } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';
import { MemberAvatar } from '../family/MemberAvatar';
import { formatStatus, getVisibleProgress } from './StatusLabel';

const MIN_MEMBER_WIDTH = 104;

/** The status of every other member. Renders nothing for a family of one. */
export function MemberStatuses({ bookId }: { bookId: string }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tables } = useSnapshot();
  const currentMemberId = useCurrentMemberId();
  const members = useActiveMembers().filter((member) => member.id !== currentMemberId);
  const widthStyle = { minWidth: MIN_MEMBER_WIDTH * useWindowDimensions().fontScale };

  if (members.length === 0) return null;
  return (
    <View style={styles.members}>
      {members.map((member) => {
        const state = getReadingState(tables, member.id, bookId);
        const statusText = formatStatus(t, state.status, getVisibleProgress(state));
        return (
          <View
            key={member.id}
            accessible
            aria-label={`${member.display_name}: ${statusText}`}
            style={[styles.member, widthStyle]}
          >
            <MemberAvatar memberId={member.id} size={30} />
            <View style={styles.texts}>
              <Text variant="label" numberOfLines={1}>
                {member.display_name}
              </Text>
              <Text variant="mono" color="textSecondary" numberOfLines={1}>
                {statusText}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  members: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginTop: spacing.xs },
  member: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  texts: { flexShrink: 1 },
}));
