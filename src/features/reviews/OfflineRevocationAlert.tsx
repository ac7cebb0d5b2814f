import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineAlert } from '../../components/InlineAlert';
import type { BookItem } from '../../domain/bookItems';
import { useSyncStatus } from '../../sync/hooks';
import { useShareState } from './shareHooks';

/** Warns that `item` has a working link which cannot be revoked until the server is reachable. */
export function OfflineRevocationAlert({ item }: { item: BookItem }): ReactElement | null {
  const { t } = useTranslation();
  const { isConnected, problem } = useSyncStatus();
  const { status } = useShareState(item);
  const hasWorkingLink = status === 'public' || status === 'revoking';
  const isServerReachable = isConnected && problem !== 'unreachable';

  if (!hasWorkingLink || isServerReachable) return null;
  return <InlineAlert tone="warning" message={t('reviews.sharing.revoking')} />;
}
