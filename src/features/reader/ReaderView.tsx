import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StatusBar, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Book, EpubFile } from '../../api/types';
import type { ReaderLocation } from '../../epub/readerProtocol';
import type { ByteSource, EpubBook } from '../../epub/types';
import { createStyles } from '../../theme/createStyles';
import { ReaderLookup } from '../words/ReaderLookup';
import { FinishScreen } from './FinishScreen';
import { ChapterCaption } from './PageCaptions';
import { ExternalLinkSheet, FootnoteSheet, HighlightSheet } from './PageSheets';
import { PageSkeleton } from './PageSkeleton';
import { PositionNotice } from './PositionNotice';
import { ReaderControls } from './ReaderControls';
import { calculateLayout } from './readerLayout';
import { ReaderPage } from './ReaderPage';
import { SelectionToolbar } from './SelectionToolbar';
import { useBackHandler } from './useBackHandler';
import { useHostEvent } from './useHostEvent';
import { useOpeningTarget, type RouteLocation } from './useOpeningTarget';
import { usePositionSync } from './usePositionSync';
import type { ReaderAppearance } from './useReaderAppearance';
import { useReaderHost } from './useReaderHost';
import { useReaderTime } from './useReaderTime';
import { useStatusChanges } from './useStatusChanges';

interface ReaderViewProps {
  book: Book;
  file: EpubFile;
  epub: EpubBook;
  source: ByteSource;
  routeLocation: RouteLocation;
  appearance: ReaderAppearance;
  onFailure: () => void;
}

/** One member's reading of one parsed file. Mount it again when either changes. */
export function ReaderView({
  book,
  file,
  epub,
  source,
  routeLocation,
  appearance,
  onFailure,
}: ReaderViewProps): ReactElement {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { settings, theme } = appearance;
  const layout = calculateLayout(settings, useSafeAreaInsets(), useWindowDimensions().width);
  const opening = useOpeningTarget(file, routeLocation);
  const connection = useReaderHost({
    file,
    epub,
    source,
    target: opening.target,
    settings,
    theme,
    layout,
  });
  const { host } = connection;
  const [location, setLocation] = useState<ReaderLocation | null>(null);
  const [isFinishShown, setIsFinishShown] = useState(false);
  const positionSync = usePositionSync(host, file, opening.isPreview);
  const recordInteraction = useReaderTime(
    host,
    book.id,
    isFocused && location !== null && !isFinishShown,
  );

  useHostEvent(host, 'relocated', (event) => setLocation(event.location));
  useStatusChanges(host, book.id, () => setIsFinishShown(true));
  useBackHandler(isFinishShown, () => setIsFinishShown(false));
  const pageStyle = { backgroundColor: theme.page };

  return (
    <>
      {isFocused && <StatusBar hidden animated />}
      <View
        aria-hidden={isFinishShown}
        onTouchStart={recordInteraction}
        style={[styles.reader, pageStyle]}
      >
        <ReaderPage {...connection} backgroundColor={theme.page} onFailure={onFailure} />
        {location && (
          <ChapterCaption
            title={location.tocLabel ?? book.title}
            color={theme.textSecondary}
            top={layout.safeTop}
          />
        )}
        <PositionNotice {...positionSync} host={host} opening={opening} top={layout.safeTop} />
        {location ? (
          <ReaderControls
            host={host}
            epub={epub}
            bookId={book.id}
            bookTitle={book.title}
            location={location}
            appearance={appearance}
            layout={layout}
          />
        ) : (
          <PageSkeleton theme={theme} />
        )}
        <FootnoteSheet host={host} />
        <ExternalLinkSheet host={host} />
        <HighlightSheet host={host} />
        <ReaderLookup host={host} bookId={book.id} fileId={file.id}>
          {(lookUpSelection) => (
            <SelectionToolbar host={host} file={file} layout={layout} onLookUp={lookUpSelection} />
          )}
        </ReaderLookup>
      </View>
      {isFinishShown && <FinishScreen book={book} onBack={() => setIsFinishShown(false)} />}
    </>
  );
}

const useStyles = createStyles(() => ({ reader: { flex: 1 } }));
