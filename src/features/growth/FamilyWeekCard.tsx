import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import type { FamilyWeek, MemberWeek } from '../../domain/growth';
import { useFormatters } from '../../i18n/useFormatters';
import { getMemberColor } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { MemberAvatar } from '../family/MemberAvatar';
import { useMemberColorIndex } from '../family/useMemberColorIndex';
import { ChartCard } from './ChartCard';

/** Both bars are scaled to the member's own better week, never to another member's. */
function MemberWeekRow({ member, minutes, previousMinutes }: MemberWeek): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const color = getMemberColor(useMemberColorIndex(member.id));
  const maxMinutes = Math.max(1, minutes, previousMinutes);
  const minutesText = t('common.duration.minutes', { minutes });
  const change = minutes - previousMinutes;

  return (
    <View testID="member-week" style={styles.row}>
      <MemberAvatar memberId={member.id} size={34} />
      <View style={styles.details}>
        <View accessible aria-label={`${member.display_name}: ${minutesText}`} style={styles.line}>
          <Text variant="rowTitle" numberOfLines={1} style={styles.label}>
            {member.display_name}
          </Text>
          <Text variant="mono">{minutesText}</Text>
        </View>
        <ProgressBar percent={(minutes / maxMinutes) * 100} fillColor={color} style={styles.bar} />
        <ProgressBar
          percent={(previousMinutes / maxMinutes) * 100}
          fillColor={colors.placeholder}
          style={styles.previousBar}
        />
        <View accessible style={styles.line}>
          <Text variant="mono" color="textSecondary" style={styles.label}>
            {t('growth.family.lastWeek', { minutes: previousMinutes })}
          </Text>
          {change > 0 && (
            <Text variant="mono" color="success">
              +{t('common.duration.minutes', { minutes: change })}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

/** Members stay in the order of joining, so that the card is not a ranking. */
export function FamilyWeekCard({ week }: { week: FamilyWeek }): ReactElement {
  const { t } = useTranslation();
  const { formatMinutes } = useFormatters();
  const total = (
    <Text testID="family-week-total" variant="mono" color="textSecondary">
      {formatMinutes(week.minutes)}
    </Text>
  );

  return (
    <ChartCard title={t('growth.family.title')} period={t('growth.family.period')} summary={total}>
      {week.memberWeeks.map((memberWeek) => (
        <MemberWeekRow key={memberWeek.member.id} {...memberWeek} />
      ))}
      <Text variant="small" color="textSecondary">
        {t('growth.family.note')}
      </Text>
    </ChartCard>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1, gap: 3 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  bar: { height: 6 },
  previousBar: { height: 2, backgroundColor: colors.transparent },
}));
