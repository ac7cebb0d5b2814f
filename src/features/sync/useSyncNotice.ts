import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useSyncStatus, useUnsyncedWrites } from '../../sync/hooks';

export interface SyncNotice {
  icon: LucideIcon;
  tone: 'warning' | 'error';
  message: string;
}

/** Describes the most serious sync problem, or returns null when there is none. */
export function useSyncNotice(): SyncNotice | null {
  const { t } = useTranslation();
  const { isConnected, problem } = useSyncStatus();
  const writes = useUnsyncedWrites();
  const failedCount = writes.filter(({ status }) => status === 'failed').length;

  if (problem === 'storage') {
    return { icon: HardDrive, tone: 'error', message: t('sync.banner.storageProblem') };
  }
  if (failedCount > 0) {
    return {
      icon: CircleAlert,
      tone: 'error',
      message: t('sync.banner.failed', { count: failedCount }),
    };
  }
  const pendingSuffix =
    writes.length > 0 ? ` · ${t('sync.banner.pending', { count: writes.length })}` : '';
  if (!isConnected) {
    return { icon: WifiOff, tone: 'warning', message: t('sync.banner.offline') + pendingSuffix };
  }
  if (problem === 'unreachable') {
    return {
      icon: CloudOff,
      tone: 'warning',
      message: t('sync.banner.unreachable') + pendingSuffix,
    };
  }
  return null;
}
