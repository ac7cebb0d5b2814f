import {
  createPickedPath,
  MAX_PHOTO_DIMENSION_PX,
  type DocumentPicker,
  type PhotoPicker,
  type PickedFile,
} from '../../../src/device/pickers';
import type { BlobStore } from './blobStore';
import { permissions } from './permissions';

/** Resolves with no files if the dialog is cancelled. */
function chooseFiles(options: { multiple?: boolean; accept?: string }): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function copyFile(blobs: BlobStore, directory: string, file: File): Promise<PickedFile> {
  const path = createPickedPath(directory, crypto.randomUUID(), file.name);
  await blobs.putBlob(path, new Blob([await file.arrayBuffer()], { type: file.type }));
  return { path, name: file.name, sizeBytes: file.size };
}

/** Returns `file` itself if it is small enough, and otherwise a smaller PNG or JPEG. */
async function scaleDownPhoto(file: File): Promise<File> {
  const image = await createImageBitmap(file);
  const scale = MAX_PHOTO_DIMENSION_PX / Math.max(image.width, image.height);
  if (scale >= 1) {
    return file;
  }
  const canvas = new OffscreenCanvas(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  const type = file.type === 'image/png' ? file.type : 'image/jpeg';
  return new File([await canvas.convertToBlob({ type })], file.name, { type });
}

export function createDocumentPicker(blobs: BlobStore): DocumentPicker {
  return {
    async pickFiles({ directory, allowsMultiple }) {
      const files = await chooseFiles({ multiple: allowsMultiple });
      return Promise.all(files.map((file) => copyFile(blobs, directory, file)));
    },
  };
}

/** The file dialog stands in for both the camera and the photo library. */
export function createPhotoPicker(blobs: BlobStore): PhotoPicker {
  return {
    async pickPhoto({ source, directory }) {
      const status = source === 'camera' ? await permissions.request('camera') : 'granted';
      if (status !== 'granted') {
        return { outcome: status };
      }
      const [file] = await chooseFiles({ accept: 'image/jpeg,image/png,image/gif' });
      if (!file) {
        return { outcome: 'cancelled' };
      }
      return {
        outcome: 'picked',
        file: await copyFile(blobs, directory, await scaleDownPhoto(file)),
      };
    },
  };
}
