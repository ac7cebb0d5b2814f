import { useEffect, useState } from 'react';

import type { PickedFile } from '../../device/pickers';
import { compareFileNames } from '../../domain/tracks';
import { useDevice } from '../../state/appServices';
import type { PickedBookFiles } from '../files/pickBookFiles';

/** The local files of a form that is not saved yet. */
export interface BookAttachments {
  cover: PickedFile | null;
  /** The member removed the cover that the book already had. */
  isStoredCoverRemoved: boolean;
  epub: PickedFile | null;
  /** In natural order. */
  tracks: PickedFile[];
}

export interface AttachmentEditor {
  attachments: BookAttachments;
  hasChanges: boolean;
  setCover(file: PickedFile): void;
  removeCover(hasStoredCover: boolean): void;
  addFiles(picked: PickedBookFiles): void;
  removeFile(file: PickedFile): void;
}

const NO_ATTACHMENTS: BookAttachments = {
  cover: null,
  isStoredCoverRemoved: false,
  epub: null,
  tracks: [],
};

function isSameFile(first: PickedFile, second: PickedFile): boolean {
  return first.name === second.name && first.sizeBytes === second.sizeBytes;
}

/** A new EPUB replaces the previous one, and its cover is used only if there is none. */
function mergeFiles(previous: BookAttachments, { epub, tracks }: PickedBookFiles): BookAttachments {
  const newTracks = tracks.filter(
    (track) => !previous.tracks.some((existing) => isSameFile(existing, track)),
  );
  return {
    ...previous,
    cover: previous.cover ?? epub?.cover ?? null,
    epub: epub?.file ?? previous.epub,
    tracks: [...previous.tracks, ...newTracks].sort((first, second) =>
      compareFileNames(first.name, second.name),
    ),
  };
}

function listPaths({ epub, tracks }: PickedBookFiles): string[] {
  return [epub?.file, epub?.cover, ...tracks].flatMap((file) => file?.path ?? []);
}

/** Owns the picked copies: whatever has not moved to the upload queue is removed on unmount. */
export function useBookAttachments(initialFiles?: PickedBookFiles): AttachmentEditor {
  const { files } = useDevice();
  const [attachments, setAttachments] = useState(() =>
    initialFiles ? mergeFiles(NO_ATTACHMENTS, initialFiles) : NO_ATTACHMENTS,
  );
  const [ownedPaths] = useState(() => new Set(initialFiles ? listPaths(initialFiles) : []));
  const { cover, isStoredCoverRemoved, epub, tracks } = attachments;

  useEffect(
    () => () => {
      for (const path of ownedPaths) files.remove(path).catch(console.warn);
    },
    [files, ownedPaths],
  );

  return {
    attachments,
    hasChanges: cover !== null || isStoredCoverRemoved || epub !== null || tracks.length > 0,
    setCover(file) {
      ownedPaths.add(file.path);
      setAttachments((previous) => ({ ...previous, cover: file, isStoredCoverRemoved: false }));
    },
    removeCover(hasStoredCover) {
      setAttachments((previous) => ({
        ...previous,
        cover: null,
        isStoredCoverRemoved: hasStoredCover,
      }));
    },
    addFiles(picked) {
      for (const path of listPaths(picked)) ownedPaths.add(path);
      setAttachments((previous) => mergeFiles(previous, picked));
    },
    removeFile(file) {
      setAttachments((previous) => ({
        ...previous,
        epub: previous.epub === file ? null : previous.epub,
        tracks: previous.tracks.filter((track) => track !== file),
      }));
      // A track can be 500 MB, which the next pick may need.
      files.remove(file.path).catch(console.warn);
    },
  };
}
