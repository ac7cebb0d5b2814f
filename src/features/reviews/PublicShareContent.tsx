import { useQuery } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { PublicLink } from '../../domain/sharing';
import { useDevice } from '../../state/appServices';
import { fetchPublicShare } from './fetchPublicShare';
import { PublicShareCard, PublicShareSkeleton } from './PublicShareCard';

/** Loads the share at `link` when mounted. Nothing is cached, since a share can be revoked. */
export function PublicShareContent({ link }: { link: PublicLink }): ReactElement {
  const { t } = useTranslation();
  const { fetch, connectivity } = useDevice();
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => connectivity.subscribe(setIsConnected), [connectivity]);
  const query = useQuery({
    queryKey: ['publicShare', link],
    queryFn: () => fetchPublicShare(fetch, link),
    gcTime: 0,
  });

  if (query.isPending || query.isFetching) return <PublicShareSkeleton />;
  if (query.isError) {
    const problem = isConnected ? 'error' : 'offline';
    return (
      <EmptyState
        icon={isConnected ? CircleAlert : WifiOff}
        title={t(`reviews.publicShare.${problem}Title`)}
        message={t(`reviews.publicShare.${problem}Message`)}
        action={<Button label={t('common.retry')} onPress={() => query.refetch()} />}
      />
    );
  }
  if (query.data === null) {
    return (
      <EmptyState
        icon={Link2Off}
        title={t('reviews.publicShare.revokedTitle')}
        message={t('reviews.publicShare.revokedMessage')}
      />
    );
  }
  return <PublicShareCard share={query.data} />;
}
