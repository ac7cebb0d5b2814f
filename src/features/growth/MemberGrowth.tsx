import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '../../api/types';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import {
  calculateStreak,
  calculateWeekTotals,
  countCompletions,
  sumWeekMinutes,
  type DailyMinutes,
} from '../../domain/growth';
import { useCurrentMemberId, useSnapshot } from '../../sync/hooks';
import { StatTiles } from './StatTiles';
import { StreakReminder } from './StreakReminder';
import { WeeklyChart } from './WeeklyChart';

const CHART_WEEK_COUNT = 8;

interface MemberGrowthProps {
  member: Member;
  dailyMinutes: DailyMinutes;
  today: string;
  onOpenShelf: () => void;
}

export function MemberGrowth({
  member,
  dailyMinutes,
  today,
  onOpenShelf,
}: MemberGrowthProps): ReactElement {
  const { t } = useTranslation();
  const isOwn = member.id === useCurrentMemberId();
  const finishedCount = countCompletions(useSnapshot().tables.book_completions.values(), member.id);
  const streak = calculateStreak(dailyMinutes, today);
  const hasLogs = dailyMinutes.size > 0;

  const emptyState = isOwn ? (
    <EmptyState
      icon={Sprout}
      title={t('growth.empty.title')}
      message={t('growth.empty.message')}
      action={<Button label={t('growth.empty.action')} onPress={onOpenShelf} />}
    />
  ) : (
    <EmptyState
      icon={Sprout}
      title={t('growth.empty.otherTitle')}
      message={t('growth.empty.otherMessage', { name: member.display_name })}
    />
  );

  return (
    <>
      <StatTiles
        streak={streak}
        weekMinutes={sumWeekMinutes(dailyMinutes, today)}
        finishedCount={finishedCount}
      />
      {isOwn && streak.needsLogToday && (
        <StreakReminder dayCount={streak.dayCount} onPress={onOpenShelf} />
      )}
      {hasLogs ? (
        <WeeklyChart weeks={calculateWeekTotals(dailyMinutes, today, CHART_WEEK_COUNT)} />
      ) : (
        emptyState
      )}
    </>
  );
}
