import { useMutation } from '@tanstack/react-query';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineAlert } from '../components/InlineAlert';
import { ListGroup } from '../components/ListGroup';
import { ListScreen } from '../components/ListScreen';
import { SwitchRow } from '../components/SwitchRow';
import { useAnnouncement } from '../components/useAnnouncement';
import { CameraUnavailable } from '../features/catalog/CameraUnavailable';
import { lookUpIsbn } from '../features/catalog/catalogApi';
import { IsbnEntry } from '../features/catalog/IsbnEntry';
import { LookupFailure } from '../features/catalog/LookupFailure';
import { describeScan, ScanRow } from '../features/catalog/ScanRow';
import { ScanSummary } from '../features/catalog/ScanSummary';
import { useCameraAccess } from '../features/catalog/useCameraAccess';
import { useOpenBookForm } from '../features/catalog/useOpenBookForm';
import { useScanSession } from '../features/catalog/useScanSession';
import { Viewfinder } from '../features/catalog/Viewfinder';
import type { RootScreenProps } from '../navigation/routes';
import { useSyncEngine, useSyncStatus } from '../sync/hooks';

export function ScanBookScreen({ navigation }: RootScreenProps<'ScanBook'>): ReactElement {
  const { t } = useTranslation();
  const { api } = useSyncEngine();
  const { isConnected } = useSyncStatus();
  const camera = useCameraAccess();
  const session = useScanSession();
  const openBookForm = useOpenBookForm();
  const [isContinuous, setIsContinuous] = useState(false);
  const lookup = useMutation({ mutationFn: (isbn: string) => lookUpIsbn(api, isbn) });
  const [latestScan] = session.scans;
  const isLookingUp = lookup.isPending || latestScan?.state.status === 'looking_up';
  useAnnouncement(latestScan && describeScan(t, latestScan));

  function handleIsbn(isbn: string): void {
    if (isContinuous) {
      void session.addIsbn(isbn);
    } else if (!lookup.isPending) {
      // Unlike the options of `useMutation`, this callback is skipped once the screen is closed.
      lookup.mutate(isbn, {
        onSuccess: (entry) =>
          openBookForm(entry ? { draft: entry } : { draft: { isbn }, origin: 'isbn_not_found' }),
      });
    }
  }

  function changeMode(isNowContinuous: boolean): void {
    lookup.reset();
    setIsContinuous(isNowContinuous);
  }

  const footer = (
    <>
      {lookup.isError && (
        <LookupFailure
          error={lookup.error}
          onRetry={() => handleIsbn(lookup.variables)}
          onAddByHand={() => openBookForm({ draft: { isbn: lookup.variables } })}
        />
      )}
      <IsbnEntry isContinuous={isContinuous} isBusy={lookup.isPending} onIsbn={handleIsbn} />
    </>
  );

  return (
    <ListScreen
      title={t('catalog.scan.title')}
      titleMode="bar"
      footer={footer}
      onBack={() => navigation.goBack()}
      list={{
        data: session.scans,
        keyExtractor: (scan) => scan.id,
        renderItem: ({ item }) => <ScanRow scan={item} session={session} />,
      }}
    >
      {camera.status === 'denied' || camera.status === 'unavailable' ? (
        <CameraUnavailable reason={camera.status} />
      ) : (
        <Viewfinder
          camera={camera}
          isCompact={isContinuous || latestScan !== undefined}
          statusText={isLookingUp ? t('catalog.scan.statuses.looking_up') : undefined}
          onIsbn={handleIsbn}
        />
      )}
      <ListGroup>
        <SwitchRow
          icon={Layers}
          title={t('catalog.scan.keepScanning')}
          subtitle={latestScan ? undefined : t('catalog.scan.keepScanningHint')}
          value={isContinuous}
          onChange={changeMode}
        />
      </ListGroup>
      {isContinuous && !isConnected && (
        <InlineAlert tone="warning" message={t('catalog.scan.offline')} />
      )}
      {(isContinuous || latestScan) && (
        <ScanSummary session={session} onOpenUnmatched={() => navigation.popTo('AddBook')} />
      )}
    </ListScreen>
  );
}
