import Share from 'react-native-share';

import type { Sharing } from '../sharing';
import { getFileUri } from './fileSystem';

export const sharing: Sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  async shareFile({ path, mimeType }) {
    await Share.open({ url: getFileUri(path), type: mimeType, failOnCancel: false });
  },
};
