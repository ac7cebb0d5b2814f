import {
  createPickedPath,
  MAX_PHOTO_DIMENSION_PX,
  type DocumentPicker,
  type PhotoPicker,
  type PickedFile,
} from '../../../src/device/pickers';
import { writeFile } from './opfs';
import { getPermissionStatus } from './previewControls';

function chooseFiles(attributes: { accept?: string; multiple?: boolean }): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', hidden: true, ...attributes });
  // A detached input can be garbage-collected while its dialog is open.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve([...(input.files ?? [])]);
    };
    input.click();
  });
}

async function importFile(file: File, directory: string): Promise<PickedFile> {
  const path = createPickedPath(directory, crypto.randomUUID(), file.name);
  await writeFile(path, file);
  return { path, name: file.name, sizeBytes: file.size };
}

async function convertToJpeg(file: File): Promise<File> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_DIMENSION_PX / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(image.width * scale),
    Math.ceil(image.height * scale),
  );
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return new File([await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 })], 'photo.jpg');
}

export const browserDocumentPicker: DocumentPicker = {
  async pickFiles({ directory, allowsMultiple }) {
    const files = await chooseFiles({ multiple: allowsMultiple });
    return Promise.all(files.map((file) => importFile(file, directory)));
  },
};

/** The file dialog stands in for both the camera and the library. */
export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto({ source, directory }) {
    const cameraStatus = getPermissionStatus('camera');
    if (source === 'camera' && cameraStatus !== 'granted') return { outcome: cameraStatus };

    const [file] = await chooseFiles({ accept: 'image/*' });
    if (!file) return { outcome: 'cancelled' };
    return { outcome: 'picked', file: await importFile(await convertToJpeg(file), directory) };
  },
};
