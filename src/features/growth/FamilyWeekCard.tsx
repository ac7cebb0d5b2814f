import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { sumWeekMinutes, type DailyMinutes } from '../../domain/growth';
import { sortMembers } from '../../domain/members';
import { useFormatters } from '../../i18n/useFormatters';
import { useSnapshot } from '../../sync/hooks';
import { getMemberColor } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { MemberAvatar } from '../family/MemberAvatar';

interface FamilyWeekCardProps {
  minutesByMember: ReadonlyMap<string, DailyMinutes>;
  today: string;
}

/** Members stay in the order of joining, so that the card is not a ranking. */
export function FamilyWeekCard({ minutesByMember, today }: FamilyWeekCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMinutes } = useFormatters();
  const rows = sortMembers(useSnapshot().tables.members)
    .map((member, joinIndex) => ({
      member,
      color: getMemberColor(joinIndex),
      minutes: sumWeekMinutes(minutesByMember.get(member.id) ?? new Map(), today),
    }))
    .filter(({ member }) => member.is_active);
  const totalMinutes = rows.reduce((sum, row) => sum + row.minutes, 0);
  const maxMinutes = Math.max(1, ...rows.map((row) => row.minutes));

  return (
    <Card>
      <View style={styles.line}>
        <Text role="heading" variant="cardTitle" style={styles.name}>
          {t('growth.family.title')} <Text color="textSecondary">{t('growth.family.period')}</Text>
        </Text>
        <Text variant="mono" color="textSecondary">
          {formatMinutes(totalMinutes)}
        </Text>
      </View>
      {rows.map(({ member, color, minutes }) => {
        const minutesText = t('common.duration.minutes', { minutes });
        return (
          <View
            key={member.id}
            accessible
            aria-label={`${member.display_name}: ${minutesText}`}
            style={styles.row}
          >
            <MemberAvatar memberId={member.id} size={30} />
            <View style={styles.details}>
              <View style={styles.line}>
                <Text variant="label" numberOfLines={1} style={styles.name}>
                  {member.display_name}
                </Text>
                <Text variant="mono" color="textSecondary">
                  {minutesText}
                </Text>
              </View>
              <ProgressBar percent={(minutes / maxMinutes) * 100} fillColor={color} />
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  details: { flex: 1, gap: 5 },
}));
