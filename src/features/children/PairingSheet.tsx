import { useMutation } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '../../api/types';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { InlineAlert } from '../../components/InlineAlert';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useServerUrl } from '../../state/appServices';
import { createPairingCode } from '../../sync/actions/childActions';
import { useSyncEngine } from '../../sync/hooks';
import { radii } from '../../theme/tokens';
import { useErrorText } from '../sync/useErrorText';
import { PairingCodeView } from './PairingCodeView';

interface PairingSheetProps extends SheetControlProps {
  child: Member;
  /** Set once a device has used the code. */
  pairedDeviceName: string | undefined;
}

/** Requests a pairing code as it opens. */
export function PairingSheet({
  child,
  pairedDeviceName,
  ...sheetProps
}: PairingSheetProps): ReactElement {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const serverUrl = useServerUrl();
  const pairing = useMutation({ mutationFn: () => createPairingCode(engine, child.id), gcTime: 0 });
  const errorText = useErrorText(pairing.error);
  const { mutate: requestCode } = pairing;
  const name = child.display_name;
  const title = t('children.pairing.title', { name });

  useEffect(() => requestCode(), [requestCode]);

  if (pairedDeviceName !== undefined) {
    return (
      <Sheet
        {...sheetProps}
        title={title}
        footer={<Button label={t('common.done')} onPress={sheetProps.onClose} />}
      >
        <EmptyState
          icon={TabletSmartphone}
          title={t('children.pairing.pairedTitle')}
          message={t('children.pairing.pairedMessage', { name, device: pairedDeviceName })}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      {...sheetProps}
      title={title}
      footer={
        <Button
          variant="raised"
          icon={RefreshCw}
          label={pairing.isError ? t('common.retry') : t('children.pairing.renew')}
          isBusy={pairing.isPending}
          onPress={() => requestCode()}
        />
      }
    >
      <Text color="textSecondary">{t('children.pairing.instructions')}</Text>
      {pairing.data && <PairingCodeView pairing={pairing.data} />}
      {pairing.isPending && <Skeleton height={84} radius={radii.input} />}
      <InlineAlert message={errorText} />
      <Text selectable isCentered variant="small" color="textSecondary">
        {t('profile.account.server', { url: serverUrl })}
      </Text>
    </Sheet>
  );
}
