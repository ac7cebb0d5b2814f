import type { KeepAwake } from '../../../src/device/keepAwake';
import type { Links } from '../../../src/device/links';
import type { Permissions } from '../../../src/device/permissions';
import type { Sharing } from '../../../src/device/sharing';
import { readFile } from './opfs';
import { getPermissionStatus, linkEvents, previewControls } from './previewControls';

const { activity } = previewControls;

export const browserPermissions: Permissions = {
  getStatus: (name) => Promise.resolve(getPermissionStatus(name)),
  request: (name) => Promise.resolve(getPermissionStatus(name)),
  openSettings() {
    activity.settingsOpenCount += 1;
    return Promise.resolve();
  },
};

/** Text goes to the clipboard, and a file becomes a download. */
export const browserSharing: Sharing = {
  async shareText(text) {
    activity.sharedTexts.push(text);
    await navigator.clipboard.writeText(text);
  },

  async shareFile({ path, mimeType }) {
    const file = await readFile(path);
    const anchor = document.createElement('a');
    // The bytes are copied, so that the download does not depend on the file.
    anchor.href = URL.createObjectURL(new Blob([await file.arrayBuffer()], { type: mimeType }));
    anchor.download = file.name;
    anchor.click();
  },
};

/** `?link=<encoded URL>` is the launch URL. An external URL is recorded, and never requested. */
export const browserLinks: Links = {
  getInitialUrl: () => Promise.resolve(new URLSearchParams(window.location.search).get('link')),
  subscribe: linkEvents.subscribe,
  openExternalUrl(url) {
    activity.openedUrls.push(url);
    console.info(`A phone would open ${url}`);
    return Promise.resolve();
  },
};

export const browserKeepAwake: KeepAwake = {
  setEnabled(isEnabled) {
    activity.isKeptAwake = isEnabled;
  },
};
