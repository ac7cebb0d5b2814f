import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { PermissionStatus } from '../../device/permissions';
import { useDevice } from '../../state/appServices';

export interface CameraAccess {
  status: PermissionStatus | 'requesting';
  /** False while the screen is covered or the app is in the background. */
  isActive: boolean;
  markUnavailable(): void;
}

/** Asks for the camera on mount, and checks again whenever the app returns from Settings. */
export function useCameraAccess(): CameraAccess {
  const { lifecycle, permissions } = useDevice();
  const isFocused = useIsFocused();
  const [isForeground, setIsForeground] = useState(true);
  const [status, setStatus] = useState<CameraAccess['status']>('requesting');

  useEffect(() => {
    const handleError = (): void => setStatus('unavailable');
    permissions.request('camera').then(setStatus, handleError);
    return lifecycle.subscribe((isNowForeground) => {
      setIsForeground(isNowForeground);
      if (isNowForeground) permissions.getStatus('camera').then(setStatus, handleError);
    });
  }, [lifecycle, permissions]);

  return {
    status,
    isActive: isFocused && isForeground,
    markUnavailable: () => setStatus('unavailable'),
  };
}
