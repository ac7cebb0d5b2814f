import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findEpub } from '../domain/bookFiles';
import { MissingBook } from '../features/books/MissingBook';
import { ReaderDownload } from '../features/reader/ReaderDownload';
import { ReaderLoader } from '../features/reader/ReaderLoader';
import { ReaderMessage } from '../features/reader/ReaderMessage';
import { useReaderAppearance } from '../features/reader/useReaderAppearance';
import type { RootScreenProps } from '../navigation/routes';
import { useCurrentMemberId, useSnapshot } from '../sync/hooks';
import { ThemeProvider } from '../theme/ThemeProvider';
import { useDownload } from '../transfers/hooks';

export function ReaderScreen({ route }: RootScreenProps<'Reader'>): ReactElement | null {
  const { bookId, location } = route.params;
  const { t } = useTranslation();
  const { tables } = useSnapshot();
  const memberId = useCurrentMemberId();
  const appearance = useReaderAppearance();
  const book = tables.books.get(bookId);
  const file = findEpub(tables.epub_files, bookId);
  const download = useDownload(file?.id);

  if (!book) return <MissingBook />;
  if (!file) {
    return (
      <ReaderMessage
        icon={FileX}
        title={t('reader.noFile.title')}
        message={t('reader.noFile.message')}
      />
    );
  }
  if (download.status !== 'ready') return <ReaderDownload book={book} file={file} />;
  if (!appearance) return null;

  return (
    <ThemeProvider scheme={appearance.theme.scheme}>
      <ReaderLoader
        key={`${memberId} ${file.id} ${location?.cfi}`}
        book={book}
        file={file}
        download={download}
        routeLocation={location}
        appearance={appearance}
      />
    </ThemeProvider>
  );
}
