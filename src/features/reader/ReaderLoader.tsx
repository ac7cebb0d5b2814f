import { useQuery } from '@tanstack/react-query';
import BookX from 'lucide-react-native/icons/book-x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Book, EpubFile } from '../../api/types';
import { Button } from '../../components/Button';
import { EpubError, type EpubErrorCode } from '../../epub/EpubError';
import { useDevice } from '../../state/appServices';
import type { ReadyDownload } from '../../transfers/types';
import { createFileSource } from '../files/createFileSource';
import { loadEpub } from './loadEpub';
import { PageSkeleton } from './PageSkeleton';
import { ReaderMessage } from './ReaderMessage';
import { ReaderView } from './ReaderView';
import type { RouteLocation } from './useOpeningTarget';
import type { ReaderAppearance } from './useReaderAppearance';

interface OpenFailureProps {
  cause: EpubErrorCode | 'page_failed';
  onRetry: () => unknown;
}

function OpenFailure({ cause, onRetry }: OpenFailureProps): ReactElement {
  const { t } = useTranslation();
  const isTransient = cause === 'page_failed' || cause === 'read_failed';
  return (
    <ReaderMessage
      icon={BookX}
      title={t('reader.failure.title')}
      message={t(`reader.failure.causes.${cause}`)}
      action={isTransient && <Button label={t('common.retry')} onPress={onRetry} />}
    />
  );
}

interface ReaderLoaderProps {
  book: Book;
  file: EpubFile;
  download: ReadyDownload;
  routeLocation: RouteLocation;
  appearance: ReaderAppearance;
}

/** Indexes a downloaded file, and shows the book or the reason why it cannot be opened. */
export function ReaderLoader({ download, ...viewProps }: ReaderLoaderProps): ReactElement {
  const { files } = useDevice();
  const { path, directory } = download;
  const sizeBytes = viewProps.file.size_bytes;
  const source = useMemo(() => createFileSource(files, path, sizeBytes), [files, path, sizeBytes]);
  const [hasPageFailed, setHasPageFailed] = useState(false);
  const query = useQuery({
    queryKey: ['epub', path],
    queryFn: () => loadEpub(files, source, directory),
    staleTime: Infinity,
    gcTime: 0,
  });

  if (query.error) {
    const cause = query.error instanceof EpubError ? query.error.code : 'damaged_archive';
    return <OpenFailure cause={cause} onRetry={() => query.refetch()} />;
  }
  if (hasPageFailed)
    return <OpenFailure cause="page_failed" onRetry={() => setHasPageFailed(false)} />;
  if (!query.data) return <PageSkeleton theme={viewProps.appearance.theme} />;
  return (
    <ReaderView
      {...viewProps}
      epub={query.data}
      source={source}
      onFailure={() => setHasPageFailed(true)}
    />
  );
}
