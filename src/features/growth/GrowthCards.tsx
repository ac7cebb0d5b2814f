import type { ReactElement } from 'react';

import type { Member } from '../../api/types';
import { isSelfOrGuardian } from '../../domain/growthFigures';
import { SchoolLogEntry } from '../schoolLog/SchoolLogEntry';
import { EntryTiles } from './EntryTiles';
import { FamilyWeekCard } from './FamilyWeekCard';
import { FormatCard } from './FormatCard';
import { GrowthEmptyState } from './GrowthEmptyState';
import { InterestCloud } from './InterestCloud';
import { MonthlyChart } from './MonthlyChart';
import { StatTiles } from './StatTiles';
import { StreakReminder } from './StreakReminder';
import { useGrowthFigures } from './useGrowthFigures';
import { WeeklyChart } from './WeeklyChart';
import { WeeklyGoal } from './WeeklyGoal';
import { WordsCard } from './WordsCard';
import { YearCard } from './YearCard';

interface GrowthCardsProps {
  /** Null for the whole family. */
  member: Member | null;
  viewer: Member;
  today: string;
  onOpenShelf: () => void;
  onOpenProfile: () => void;
}

export function GrowthCards({
  member,
  viewer,
  today,
  onOpenShelf,
  onOpenProfile,
}: GrowthCardsProps): ReactElement {
  const scope = member?.id ?? null;
  const figures = useGrowthFigures(scope, viewer, today);
  const { dailyTotals, streak, weekMinutes, completions, year, familyWeek, words } = figures;
  const isOwn = scope === viewer.id;
  const hasLogs = figures.loggedDayCount > 0;

  return (
    <>
      <StatTiles streak={streak} weekMinutes={weekMinutes} finishedCount={figures.finishedCount} />
      {isOwn && streak.needsLogToday && (
        <StreakReminder dayCount={streak.dayCount} onPress={onOpenShelf} />
      )}
      {hasLogs ? (
        <WeeklyChart weeks={figures.weeks} dailyTotals={dailyTotals} />
      ) : (
        <GrowthEmptyState member={member} onOpenShelf={onOpenShelf} />
      )}
      {member && (
        <WeeklyGoal
          member={member}
          weekMinutes={weekMinutes}
          isEditable={isSelfOrGuardian(viewer, member)}
        />
      )}
      {familyWeek.memberWeeks.length > 1 && <FamilyWeekCard week={familyWeek} />}
      <EntryTiles scope={scope} loggedDayCount={figures.loggedDayCount} />
      {(hasLogs || completions.length > 0) && (
        <MonthlyChart key={scope} completions={completions} today={today} />
      )}
      {hasLogs && <YearCard year={year} longestStreakDayCount={figures.longestStreakDayCount} />}
      {year.minutes > 0 && <FormatCard year={year} />}
      {words.length > 0 && <WordsCard rows={words} />}
      <InterestCloud
        tags={figures.interestTags}
        onAdd={isOwn || member === null ? onOpenProfile : undefined}
      />
      <SchoolLogEntry scope={scope} />
    </>
  );
}
