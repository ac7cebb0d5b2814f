import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Member } from '../../api/types';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import { calculateGoalProgress } from '../../domain/weeklyGoal';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { GoalSheet } from './GoalSheet';
import { Ring } from './Ring';

interface GoalCardProps {
  weekMinutes: number;
  goalMinutes: number;
  onEdit?: () => void;
}

function GoalCard({ weekMinutes, goalMinutes, onEdit }: GoalCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { percent, remainingMinutes } = calculateGoalProgress(weekMinutes, goalMinutes);
  const isReached = remainingMinutes === 0;
  const color = isReached ? colors.success : colors.accent;

  return (
    <Card style={styles.card}>
      <Ring segments={[{ fraction: Math.min(1, percent / 100), color }]}>
        {isReached ? (
          <Icon icon={Check} size="hero" color="success" />
        ) : (
          <Text variant="cardTitle" allowFontScaling={false}>
            {percent}%
          </Text>
        )}
      </Ring>
      <View accessible style={styles.texts}>
        <Text variant="small" color="textSecondary">
          {t('growth.goal.title')}
        </Text>
        <Text variant="barTitle">
          {t('growth.goal.progress', { minutes: weekMinutes, goal: goalMinutes })}
        </Text>
        <Text variant="small" color={isReached ? 'success' : 'textSecondary'}>
          {isReached
            ? t('growth.goal.reached')
            : t('growth.goal.remaining', { minutes: remainingMinutes })}
        </Text>
      </View>
      {onEdit && (
        <View style={styles.editButton}>
          <IconButton
            icon={Pencil}
            variant="plain"
            label={t('growth.goal.edit')}
            onPress={onEdit}
          />
        </View>
      )}
    </Card>
  );
}

interface WeeklyGoalProps {
  member: Member;
  weekMinutes: number;
  isEditable: boolean;
}

/** The goal's progress, or else an invitation to set one for those who may. */
export function WeeklyGoal({ member, weekMinutes, isEditable }: WeeklyGoalProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const goalMinutes = member.weekly_goal_minutes;
  const openSheet = (): void => sheet.open(true);

  return (
    <>
      {goalMinutes !== null && (
        <GoalCard
          weekMinutes={weekMinutes}
          goalMinutes={goalMinutes}
          onEdit={isEditable ? openSheet : undefined}
        />
      )}
      {goalMinutes === null && isEditable && (
        <ListGroup>
          <ListRow
            icon={Target}
            title={t('growth.goal.set')}
            subtitle={t('growth.goal.setHint')}
            onPress={openSheet}
          />
        </ListGroup>
      )}
      {sheet.value && <GoalSheet {...sheet.sheetProps} member={member} />}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1, gap: spacing.xxs },
  editButton: { marginLeft: -spacing.lg, marginRight: -spacing.sm },
}));
