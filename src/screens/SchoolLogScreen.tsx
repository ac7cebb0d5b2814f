import { useMutation } from '@tanstack/react-query';
import Calendar from 'lucide-react-native/icons/calendar';
import Printer from 'lucide-react-native/icons/printer';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { InlineAlert } from '../components/InlineAlert';
import { ListScreen } from '../components/ListScreen';
import { getPresetRange } from '../domain/schoolLog';
import { FirstSyncState } from '../features/books/FirstSyncState';
import { HistorySkeleton } from '../features/history/HistorySkeleton';
import { DateRangeField } from '../features/schoolLog/DateRangeField';
import { PreviewFooter, PreviewHeader, PreviewRow } from '../features/schoolLog/SchoolLogPreview';
import { shareSchoolLog } from '../features/schoolLog/shareSchoolLog';
import { useSchoolLogDocument } from '../features/schoolLog/useSchoolLogDocument';
import type { RootScreenProps } from '../navigation/routes';
import { useDevice } from '../state/appServices';
import { useToday } from '../state/useToday';
import { useSnapshot } from '../sync/hooks';

export function SchoolLogScreen({ navigation, route }: RootScreenProps<'SchoolLog'>): ReactElement {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const device = useDevice();
  const today = useToday();
  const { tables, isHistoryLoaded } = useSnapshot();
  const [range, setRange] = useState(() => getPresetRange('thisMonth', today));
  const page = useSchoolLogDocument(memberId, range);
  const sharing = useMutation({ mutationFn: () => shareSchoolLog(device, page, range) });
  const hasMember = isHistoryLoaded && tables.members.get(memberId)?.is_active === true;
  const hasRows = hasMember && page.rows.length > 0;

  const shareControls = (
    <>
      <InlineAlert message={sharing.isError ? t('growth.schoolLog.shareFailed') : undefined} />
      <Button
        icon={Printer}
        label={t('growth.schoolLog.share')}
        isBusy={sharing.isPending}
        onPress={() => sharing.mutate()}
      />
    </>
  );

  return (
    <ListScreen
      title={t('growth.schoolLog.title')}
      titleMode="bar"
      footer={hasRows && shareControls}
      onBack={() => navigation.goBack()}
      list={{
        data: hasRows ? page.rows : [],
        renderItem: ({ item: row }) => <PreviewRow row={row} />,
        ListFooterComponent: hasRows ? <PreviewFooter page={page} /> : null,
      }}
    >
      {!isHistoryLoaded && (
        <FirstSyncState>
          <HistorySkeleton />
        </FirstSyncState>
      )}
      {isHistoryLoaded && !hasMember && (
        <EmptyState
          icon={UserX}
          title={t('growth.schoolLog.missingTitle')}
          message={t('growth.schoolLog.missingMessage')}
        />
      )}
      {hasMember && <DateRangeField range={range} today={today} onChange={setRange} />}
      {hasMember && !hasRows && (
        <EmptyState
          icon={Calendar}
          title={t('growth.schoolLog.emptyTitle')}
          message={t('growth.schoolLog.emptyMessage', { name: page.readerName })}
        />
      )}
      {hasRows && <PreviewHeader page={page} />}
    </ListScreen>
  );
}
