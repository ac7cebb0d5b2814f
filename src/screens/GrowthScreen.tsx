import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/Screen';
import { useSheet } from '../components/useSheet';
import { sumDailyMinutes } from '../domain/growth';
import { FirstSyncState } from '../features/books/FirstSyncState';
import { FamilyWeekCard } from '../features/growth/FamilyWeekCard';
import { GrowthSkeleton } from '../features/growth/GrowthSkeleton';
import { MemberGrowth } from '../features/growth/MemberGrowth';
import { MemberSwitcherButton, MemberSwitcherSheet } from '../features/growth/MemberSwitcher';
import { SyncBanner } from '../features/sync/SyncBanner';
import { WordListEntry } from '../features/words/WordListEntry';
import { useFormatters } from '../i18n/useFormatters';
import type { TabScreenProps } from '../navigation/routes';
import { useToday } from '../state/useToday';
import { useActiveMembers, useCurrentMember, useSnapshot, useSyncEngine } from '../sync/hooks';

export function GrowthScreen({ navigation }: TabScreenProps<'Growth'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const engine = useSyncEngine();
  const today = useToday();
  const { tables, isHistoryLoaded } = useSnapshot();
  const members = useActiveMembers();
  const currentMember = useCurrentMember();
  const switcher = useSheet();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const member = members.find(({ id }) => id === selectedId) ?? currentMember;
  const hasOtherMembers = members.length > 1;
  const logs = tables.reading_logs;
  const minutesByMember = useMemo(() => sumDailyMinutes(logs.values()), [logs]);

  return (
    <>
      <Screen
        title={t('growth.title')}
        eyebrow={formatDate(today, 'weekdayAndDate')}
        actions={
          member &&
          hasOtherMembers && (
            <MemberSwitcherButton member={member} onPress={() => switcher.open(true)} />
          )
        }
        onRefresh={() => engine.syncNow()}
      >
        <SyncBanner />
        {member && isHistoryLoaded ? (
          <>
            <MemberGrowth
              member={member}
              dailyMinutes={minutesByMember.get(member.id) ?? new Map()}
              today={today}
              onOpenShelf={() => navigation.navigate('Bookshelf')}
            />
            {hasOtherMembers && <FamilyWeekCard minutesByMember={minutesByMember} today={today} />}
            <WordListEntry />
          </>
        ) : (
          <FirstSyncState>
            <GrowthSkeleton />
          </FirstSyncState>
        )}
      </Screen>
      {switcher.value && member && (
        <MemberSwitcherSheet
          {...switcher.sheetProps}
          selectedId={member.id}
          onSelect={setSelectedId}
        />
      )}
    </>
  );
}
