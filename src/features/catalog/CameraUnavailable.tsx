import CameraOff from 'lucide-react-native/icons/camera-off';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useDevice } from '../../state/appServices';
import { showToast } from '../../state/toastStore';

export function CameraUnavailable({ reason }: { reason: 'denied' | 'unavailable' }): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useDevice();

  function openSettings(): Promise<void> {
    return permissions
      .openSettings()
      .catch(() => showToast({ tone: 'error', message: t('errors.unexpected') }));
  }

  return (
    <EmptyState
      icon={CameraOff}
      title={t(`catalog.scan.${reason}.title`)}
      message={t(`catalog.scan.${reason}.message`)}
      action={
        <Button
          variant="raised"
          icon={Settings}
          label={t('catalog.scan.openSettings')}
          onPress={openSettings}
        />
      }
    />
  );
}
