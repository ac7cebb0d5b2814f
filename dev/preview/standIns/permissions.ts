import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../../src/device/permissions';

async function getStatus(name: PermissionName): Promise<PermissionStatus> {
  const { state } = await navigator.permissions.query({ name });
  return state === 'granted' ? 'granted' : 'denied';
}

export const permissions: Permissions = {
  getStatus,
  async request(name) {
    if ((await getStatus(name)) === 'granted') {
      return 'granted';
    }
    try {
      const constraints = name === 'camera' ? { video: true } : { audio: true };
      const stream = await navigator.mediaDevices.getUserMedia(constraints);
      stream.getTracks().forEach((track) => track.stop());
      return 'granted';
    } catch (error) {
      return error instanceof DOMException && error.name === 'NotFoundError'
        ? 'unavailable'
        : 'denied';
    }
  },
  openSettings() {
    window.alert("A phone opens the app's settings here. Use the browser's site settings.");
    return Promise.resolve();
  },
};
