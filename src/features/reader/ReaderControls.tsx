import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useSheet } from '../../components/useSheet';
import type { ReaderHost } from '../../epub/ReaderHost';
import type { ReaderLocation } from '../../epub/readerProtocol';
import type { EpubBook } from '../../epub/types';
import { ReadingWithSheet } from '../children/ReadingWithSheet';
import { ContentsSheet } from './ContentsSheet';
import { FloatingBar, type BarAction } from './FloatingBar';
import { ProgressCaption } from './PageCaptions';
import { isReadingMove } from './PositionSaver';
import type { ReaderAppearance } from './useReaderAppearance';
import type { ReaderLayout } from './readerLayout';
import { SearchSheet } from './SearchSheet';
import { SettingsPanel } from './SettingsPanel';
import { useBackHandler } from './useBackHandler';
import { useBookSearch } from './useBookSearch';
import { useHostEvent } from './useHostEvent';

interface ReaderControlsProps {
  host: ReaderHost;
  epub: EpubBook;
  bookId: string;
  bookTitle: string;
  location: ReaderLocation;
  appearance: ReaderAppearance;
  layout: ReaderLayout;
}

/** The floating bar, and the sheets that its buttons open. */
export function ReaderControls({
  host,
  epub,
  bookId,
  bookTitle,
  location,
  appearance,
  layout,
}: ReaderControlsProps): ReactElement {
  const navigation = useNavigation();
  const { settings, changeSettings, theme, themeName } = appearance;
  const [isBarVisible, setIsBarVisible] = useState(true);
  const [barHeight, setBarHeight] = useState(0);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const contentsSheet = useSheet();
  const searchSheet = useSheet();
  const readingWithSheet = useSheet();
  const search = useBookSearch(host);

  useBackHandler(isPanelOpen, () => setIsPanelOpen(false));
  useHostEvent(host, 'centerTapped', () => setIsBarVisible(!isBarVisible));
  useHostEvent(host, 'relocated', ({ cause }) => {
    const doesBarCoverText = layout.barBottom + barHeight > layout.textBottom;
    if (isReadingMove(cause) && doesBarCoverText && !isPanelOpen) setIsBarVisible(false);
  });

  const actions: Record<BarAction, () => void> = {
    close: () => navigation.goBack(),
    contents: () => contentsSheet.open(true),
    search: () => searchSheet.open(true),
    readingWith: () => readingWithSheet.open(true),
    settings: () => setIsPanelOpen(true),
  };

  return (
    <>
      {isBarVisible ? (
        <FloatingBar
          host={host}
          bookId={bookId}
          location={location}
          title={location.tocLabel ?? bookTitle}
          settings={settings}
          theme={theme}
          layout={layout}
          isRightToLeft={epub.pageProgression === 'rtl'}
          onAction={(action) => actions[action]()}
          onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}
        />
      ) : (
        <ProgressCaption
          location={location}
          color={theme.textSecondary}
          bottom={layout.safeBottom}
          onPress={() => setIsBarVisible(true)}
        />
      )}
      {isPanelOpen && (
        <SettingsPanel
          settings={settings}
          themeName={themeName}
          layout={layout}
          onChange={changeSettings}
          onClose={() => setIsPanelOpen(false)}
        />
      )}
      {contentsSheet.value && (
        <ContentsSheet
          {...contentsSheet.sheetProps}
          toc={epub.toc}
          location={location}
          onSelect={(href) => {
            host.goTo({ href });
            contentsSheet.sheetProps.onClose();
          }}
        />
      )}
      {readingWithSheet.value && (
        <ReadingWithSheet {...readingWithSheet.sheetProps} bookId={bookId} />
      )}
      {searchSheet.value && (
        <SearchSheet
          {...searchSheet.sheetProps}
          bookTitle={bookTitle}
          search={search}
          onSelect={(cfi) => {
            host.goTo({ cfi }, { shouldMark: true });
            searchSheet.sheetProps.onClose();
          }}
        />
      )}
    </>
  );
}
