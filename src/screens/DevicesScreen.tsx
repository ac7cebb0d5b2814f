import { useQuery, useQueryClient } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { InlineAlert } from '../components/InlineAlert';
import { Screen } from '../components/Screen';
import { Skeleton } from '../components/Skeleton';
import { DeviceList } from '../features/account/DeviceList';
import { useErrorText } from '../features/sync/useErrorText';
import type { RootScreenProps } from '../navigation/routes';
import { useAppServices } from '../state/appServices';
import { fetchAuthSessions, revokeAuthSession } from '../sync/actions/accountActions';
import { radii, sizes } from '../theme/tokens';

const QUERY_KEY = ['authSessions'];

export function DevicesScreen({ navigation }: RootScreenProps<'Devices'>): ReactElement {
  const { t } = useTranslation();
  const { sessionManager } = useAppServices();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => fetchAuthSessions(sessionManager),
    // The list must not outlive the screen, or the next account would see it.
    gcTime: 0,
  });
  const sessions = query.data;
  const errorText = useErrorText(query.error);

  async function revokeSession(sessionId: string): Promise<void> {
    await revokeAuthSession(sessionManager, sessionId);
    queryClient.setQueryData<typeof sessions>(QUERY_KEY, (current) =>
      current?.filter(({ id }) => id !== sessionId),
    );
  }

  return (
    <Screen
      title={t('account.devices.title')}
      introduction={t('account.devices.message')}
      onBack={navigation.goBack}
      onRefresh={() => query.refetch()}
    >
      {query.isPending && (
        <>
          <Skeleton height={sizes.row} radius={radii.group} />
          <Skeleton height={2 * sizes.row} radius={radii.group} />
        </>
      )}
      {!sessions && errorText !== undefined && (
        <EmptyState
          icon={CloudOff}
          title={t('account.devices.failedTitle')}
          message={errorText}
          action={<Button label={t('common.retry')} onPress={() => query.refetch()} />}
        />
      )}
      {sessions && (
        <>
          <InlineAlert tone="warning" message={errorText} />
          <DeviceList sessions={sessions} revokeSession={revokeSession} />
        </>
      )}
    </Screen>
  );
}
