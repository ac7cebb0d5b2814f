import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import type { EpubFile } from '../../api/types';
import type { WebViewHandle } from '../../device/webView';
import type { ReaderSettings } from '../../domain/readerSettings';
import { getRowsForBook } from '../../domain/tables';
import { ReaderHost } from '../../epub/ReaderHost';
import type { ReaderHighlight, ReaderPageSettings, ReaderTarget } from '../../epub/readerProtocol';
import type { ByteSource, EpubBook } from '../../epub/types';
import { useCurrentMemberId, useSnapshot } from '../../sync/hooks';
import type { ReaderTheme } from '../../theme/readerThemes';
import type { ReaderLayout } from './readerLayout';

interface HostInputs {
  file: EpubFile;
  epub: EpubBook;
  source: ByteSource;
  target: ReaderTarget;
  settings: ReaderSettings;
  theme: ReaderTheme;
  layout: ReaderLayout;
}

export interface HostConnection {
  host: ReaderHost;
  /** The `ref` of the WebView that shows the page. */
  attachWebView: (handle: WebViewHandle | null) => void;
}

/** Changes only when the page must be laid out again. */
function usePageSettings({ settings, theme, layout }: HostInputs): ReaderPageSettings {
  const isMotionReduced = useReducedMotion();
  const { mode, font, fontScale, lineSpacing } = settings;
  const { textTop: paddingTop, textBottom: paddingBottom } = layout;
  return useMemo(() => {
    const { page, text, link, highlight, selection, scheme } = theme;
    const colors = { page, text, link, highlight, selection, isDark: scheme === 'dark' };
    return {
      mode,
      font,
      fontScale,
      lineSpacing,
      paddingTop,
      paddingBottom,
      colors,
      isMotionReduced,
    };
  }, [mode, font, fontScale, lineSpacing, paddingTop, paddingBottom, theme, isMotionReduced]);
}

/** The member's own excerpts from this file. */
function useHighlights({ id: fileId, book_id: bookId }: EpubFile): ReaderHighlight[] {
  const memberId = useCurrentMemberId();
  const { excerpts } = useSnapshot().tables;
  return useMemo(
    () =>
      getRowsForBook(excerpts, bookId)
        .filter((excerpt) => excerpt.member_id === memberId && excerpt.epub_file_id === fileId)
        .flatMap(({ id, epub_cfi: cfi }) => (cfi === null ? [] : { id, cfi })),
    [excerpts, bookId, fileId, memberId],
  );
}

function createConnection(
  options: Omit<ConstructorParameters<typeof ReaderHost>[0], 'postMessage'>,
): HostConnection {
  let webView: WebViewHandle | null = null;
  return {
    host: new ReaderHost({ ...options, postMessage: (message) => webView?.postMessage(message) }),
    attachWebView: (handle) => {
      webView = handle;
    },
  };
}

/** Creates the host once, and keeps its settings and highlights current. */
export function useReaderHost(inputs: HostInputs): HostConnection {
  const { t } = useTranslation();
  const settings = usePageSettings(inputs);
  const highlights = useHighlights(inputs.file);
  const [connection] = useState(() =>
    createConnection({
      book: inputs.epub,
      source: inputs.source,
      target: inputs.target,
      settings,
      highlights,
      chapterErrorTexts: t('reader.chapterErrors', { returnObjects: true }),
    }),
  );

  useEffect(() => connection.host.applySettings(settings), [connection, settings]);
  useEffect(() => connection.host.setHighlights(highlights), [connection, highlights]);
  return connection;
}
