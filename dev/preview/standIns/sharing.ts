import type { Sharing } from '../../../src/device/sharing';
import type { BlobStore } from './blobStore';

/** Text goes to the clipboard, and a file is downloaded. */
export function createSharing(blobs: BlobStore): Sharing {
  return {
    shareText: (text) => navigator.clipboard.writeText(text),
    async shareFile({ path, mimeType }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([await blobs.getBlob(path)], { type: mimeType }));
      link.download = path.slice(path.lastIndexOf('/') + 1);
      link.click();
    },
  };
}
