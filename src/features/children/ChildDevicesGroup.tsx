import { useQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import Tablet from 'lucide-react-native/icons/tablet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member, Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Skeleton } from '../../components/Skeleton';
import { useSheet } from '../../components/useSheet';
import { useFormatters } from '../../i18n/useFormatters';
import { useToday } from '../../state/useToday';
import { fetchChildDevices, revokeChildDevice } from '../../sync/actions/childActions';
import { useSyncEngine } from '../../sync/hooks';
import { sizes } from '../../theme/tokens';
import { ConfirmActionSheet } from '../sync/ConfirmActionSheet';
import { useErrorText } from '../sync/useErrorText';
import { PairingSheet } from './PairingSheet';

const PAIRING_POLL_INTERVAL_MS = 3000;

type PairedDevice = Schemas['Device'];

/** A child's paired devices. They are not synced, so the list needs a connection. */
export function ChildDevicesGroup({ child }: { child: Member }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const today = useToday();
  const engine = useSyncEngine();
  const pairingSheet = useSheet<{ knownDevices: PairedDevice[] | undefined }>();
  const revokeSheet = useSheet<PairedDevice>();
  const devices = useQuery({
    queryKey: ['child-devices', child.id],
    queryFn: () => fetchChildDevices(engine, child.id),
    refetchInterval: pairingSheet.value ? PAIRING_POLL_INTERVAL_MS : false,
    gcTime: 0,
  });
  const errorText = useErrorText(devices.error);
  const knownIds = pairingSheet.value?.knownDevices?.map(({ id }) => id);
  const newDevice = knownIds && devices.data?.find(({ id }) => !knownIds.includes(id));
  const deviceToRevoke = revokeSheet.value;

  function getDeviceName(device: PairedDevice): string {
    return device.device_name || t('children.devices.unnamed');
  }

  async function revokeDevice(device: PairedDevice): Promise<void> {
    await revokeChildDevice(engine, child.id, device.id);
    await devices.refetch();
  }

  return (
    <>
      <ListGroup
        caption={t('children.devices.caption')}
        footnote={t('children.devices.footnote', { name: child.display_name })}
      >
        {devices.isPending && <Skeleton height={sizes.row} radius={0} />}
        {errorText !== undefined && (
          <ListRow
            icon={CloudOff}
            title={t('common.retry')}
            subtitle={errorText}
            hasChevron={false}
            onPress={() => void devices.refetch()}
          />
        )}
        {devices.data?.map((device) => (
          <ListRow
            key={device.id}
            icon={Tablet}
            title={getDeviceName(device)}
            subtitle={t('children.devices.lastUsed', {
              date: formatRelativeDate(device.last_used_at, today),
            })}
            action={
              <Button
                variant="link"
                size="small"
                label={t('children.devices.revoke')}
                aria-label={t('children.devices.revokeLabel', { device: getDeviceName(device) })}
                onPress={() => revokeSheet.open(device)}
              />
            }
          />
        ))}
        <ListRow
          icon={Plus}
          title={t('children.pairing.action')}
          onPress={() => pairingSheet.open({ knownDevices: devices.data })}
        />
      </ListGroup>
      {pairingSheet.value && (
        <PairingSheet
          {...pairingSheet.sheetProps}
          child={child}
          pairedDeviceName={newDevice && getDeviceName(newDevice)}
        />
      )}
      {deviceToRevoke && (
        <ConfirmActionSheet
          {...revokeSheet.sheetProps}
          isDestructive
          title={t('children.devices.revokeTitle', { device: getDeviceName(deviceToRevoke) })}
          message={t('children.devices.revokeMessage')}
          confirmLabel={t('children.devices.revoke')}
          successMessage={t('children.devices.revoked')}
          action={() => revokeDevice(deviceToRevoke)}
        />
      )}
    </>
  );
}
