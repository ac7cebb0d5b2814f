import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { StoredFile } from '../domain/bookFiles';
import { useDevice } from '../state/appServices';
import type { DownloadsByFile } from './DownloadQueue';
import { summarizeDownloads, type DownloadSummary } from './downloadSummary';
import type { TransferService } from './TransferService';
import type { Download, ImageKind, ImageSize, Upload } from './types';

export const TransfersContext = createContext<TransferService | null>(null);

/**
 * The actions: `enqueueUpload`, `cancelUpload`, `retryUpload`, `startDownload` and
 * `removeDownload`. Code outside React takes the same service from the `TransferStore`.
 */
export function useTransfers(): TransferService {
  const transfers = useContext(TransfersContext);
  if (!transfers) throw new Error('useTransfers requires a TransfersContext provider');
  return transfers;
}

/** The unfinished and failed uploads, oldest first: all, or those of one book or member. */
export function useUploads(ownerId?: string): readonly Upload[] {
  const { uploads } = useStore(useTransfers().uploadQueue.store);
  return useMemo(
    () =>
      ownerId === undefined ? uploads : uploads.filter((upload) => upload.ownerId === ownerId),
    [uploads, ownerId],
  );
}

/** The state of one EPUB or track on this device. It is `absent` without a `fileId`. */
export function useDownload(fileId: string | undefined): Download {
  const { downloadQueue } = useTransfers();
  return useStore(downloadQueue.store, () => downloadQueue.getDownload(fileId ?? ''));
}

/** Every download that is not `absent`. */
export function useDownloads(): DownloadsByFile {
  return useStore(useTransfers().downloadQueue.store).downloads;
}

/** The joint state of downloading `files`. */
export function useDownloadSummary(files: readonly StoredFile[]): DownloadSummary {
  return useStore(
    useTransfers().downloadQueue.store,
    useShallow(({ downloads }) => summarizeDownloads(files, downloads)),
  );
}

/** Lets a recycled list item show its image in its first render. */
const urisByPath = new Map<string, string>();

/** A URI for `Image` of a `FileStore` path, such as a picked photo's. */
export function useFileUri(path: string | undefined): string | undefined {
  const { files } = useDevice();
  const [, setResolvedPath] = useState<string>();
  const uri = path === undefined ? undefined : urisByPath.get(path);

  useEffect(() => {
    if (path === undefined || uri !== undefined) return;
    files.getUri(path).then((resolvedUri) => {
      urisByPath.set(path, resolvedUri);
      setResolvedPath(path);
    }, console.warn);
  }, [files, path, uri]);

  return uri;
}

/** Returns undefined while nobody is signed in. */
function useImageValue(
  select: (transfers: TransferService) => string | null | undefined,
): string | undefined {
  const transfers = useContext(TransfersContext);
  const subscribe = useCallback(
    (listener: () => void) => transfers?.subscribeToImages(listener) ?? (() => undefined),
    [transfers],
  );
  return useSyncExternalStore(subscribe, () => (transfers && select(transfers)) ?? undefined);
}

/** The id of a book's cover or a member's avatar, including one that is still uploading. */
export function useImageId(kind: ImageKind, ownerId: string | undefined): string | undefined {
  return useImageValue((transfers) => ownerId && transfers.findImageId(kind, ownerId));
}

/** A local URI of an image, which is fetched once and kept. Undefined until it is on the device. */
function useImageUri(
  imageId: string | undefined,
  size: ImageSize = 'thumbnail',
): string | undefined {
  const imageCache = useContext(TransfersContext)?.imageCache;
  useEffect(() => {
    if (imageId) imageCache?.requestImage(imageId, size);
  }, [imageCache, imageId, size]);
  return useFileUri(
    useImageValue((transfers) => imageId && transfers.findImagePath(imageId, size)),
  );
}

/** A local URI of the thumbnail of a book's cover or a member's avatar. */
export function useOwnerImageUri(kind: ImageKind, ownerId: string | undefined): string | undefined {
  return useImageUri(useImageId(kind, ownerId));
}
