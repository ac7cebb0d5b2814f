import { launchCamera, launchImageLibrary, type OptionsCommon } from 'react-native-image-picker';

import { createPickedPath, MAX_PHOTO_DIMENSION_PX, type PhotoPicker } from '../pickers';
import { importFile } from './fileSystem';
import { permissions } from './permissions';
import { createUuid } from './uuid';

const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_DIMENSION_PX,
  maxHeight: MAX_PHOTO_DIMENSION_PX,
  quality: 0.8,
  // Converts HEIC to JPEG.
  assetRepresentationMode: 'compatible',
};

export const photoPicker: PhotoPicker = {
  async pickPhoto({ source, directory }) {
    if (source === 'camera') {
      // Because the manifest declares CAMERA, Android refuses the capture intent without it.
      const status = await permissions.request('camera');
      if (status !== 'granted') return { outcome: status };
    }

    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const { didCancel, errorCode, errorMessage, assets } = await launchPicker(PHOTO_OPTIONS);
    if (didCancel) return { outcome: 'cancelled' };
    if (errorCode === 'camera_unavailable') return { outcome: 'unavailable' };
    if (errorCode === 'permission') return { outcome: 'denied' };

    const { uri, fileName: name = '' } = assets?.[0] ?? {};
    if (!uri) throw new Error(`The ${source} picker returned no photo: ${errorMessage}`);
    const path = createPickedPath(directory, createUuid(), name);
    return { outcome: 'picked', file: { path, name, sizeBytes: await importFile(uri, path) } };
  },
};
