import { Linking, Platform } from 'react-native';
import {
  check,
  PERMISSIONS,
  request,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';

import type { PermissionName, Permissions, PermissionStatus } from '../permissions';

const STATUSES: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'denied',
  unavailable: 'unavailable',
};

function getSystemPermission(name: PermissionName): Permission {
  const { ANDROID, IOS } = PERMISSIONS;
  return Platform.OS === 'ios'
    ? { camera: IOS.CAMERA, microphone: IOS.MICROPHONE }[name]
    : { camera: ANDROID.CAMERA, microphone: ANDROID.RECORD_AUDIO }[name];
}

export const permissions: Permissions = {
  getStatus: async (name) => STATUSES[await check(getSystemPermission(name))],
  request: async (name) => STATUSES[await request(getSystemPermission(name))],
  openSettings: () => Linking.openSettings(),
};
