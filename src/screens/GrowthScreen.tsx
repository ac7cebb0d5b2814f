import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/Screen';
import { useSheet } from '../components/useSheet';
import type { ReaderScope } from '../domain/readerScope';
import { FirstSyncState } from '../features/books/FirstSyncState';
import { GrowthCards } from '../features/growth/GrowthCards';
import { GrowthSkeleton } from '../features/growth/GrowthSkeleton';
import { MemberSwitcherButton, MemberSwitcherSheet } from '../features/growth/MemberSwitcher';
import { SyncBanner } from '../features/sync/SyncBanner';
import { useFormatters } from '../i18n/useFormatters';
import type { TabScreenProps } from '../navigation/routes';
import { useToday } from '../state/useToday';
import {
  useActiveMembers,
  useCurrentMember,
  useCurrentMemberId,
  useSnapshot,
  useSyncEngine,
} from '../sync/hooks';

function GrowthContent({ navigation }: TabScreenProps<'Growth'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const engine = useSyncEngine();
  const today = useToday();
  const { isHistoryLoaded } = useSnapshot();
  const members = useActiveMembers();
  const viewer = useCurrentMember();
  const switcher = useSheet();
  const [scope, setScope] = useState<ReaderScope>(useCurrentMemberId());
  // A selected member who leaves the family falls back to the whole family.
  const member = members.find(({ id }) => id === scope) ?? null;
  const canSwitch = viewer !== undefined && (members.length > 1 || member === null);

  return (
    <>
      <Screen
        title={t('growth.title')}
        eyebrow={formatDate(today, 'weekdayAndDate')}
        actions={
          canSwitch && <MemberSwitcherButton member={member} onPress={() => switcher.open(true)} />
        }
        onRefresh={() => engine.syncNow()}
      >
        <SyncBanner />
        {viewer && isHistoryLoaded ? (
          <GrowthCards
            member={member}
            viewer={viewer}
            today={today}
            onOpenShelf={() => navigation.navigate('Bookshelf')}
            onOpenProfile={() => navigation.navigate('Profile')}
          />
        ) : (
          <FirstSyncState>
            <GrowthSkeleton />
          </FirstSyncState>
        )}
      </Screen>
      {switcher.value && (
        <MemberSwitcherSheet
          {...switcher.sheetProps}
          scope={member?.id ?? null}
          onSelect={setScope}
        />
      )}
    </>
  );
}

/** The `key` resets the selected member when the profile is switched. */
export function GrowthScreen(props: TabScreenProps<'Growth'>): ReactElement {
  return <GrowthContent key={useCurrentMemberId()} {...props} />;
}
