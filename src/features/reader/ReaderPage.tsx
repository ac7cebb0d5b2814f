import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { READER_HTML } from '../../epub/readerHtml.generated';
import { useDevice } from '../../state/appServices';
import { showToast } from '../../state/toastStore';
import { createStyles } from '../../theme/createStyles';
import { useHostEvent } from './useHostEvent';
import type { HostConnection } from './useReaderHost';

/** A page that dies this often without showing any text would be reloaded forever. */
const MAX_FAILED_LOAD_COUNT = 3;

interface ReaderPageProps extends HostConnection {
  backgroundColor: string;
  /** The page cannot show the book at all. */
  onFailure: () => void;
}

/** The WebView, which is mounted again if the system ends its process. */
export function ReaderPage({
  host,
  attachWebView,
  backgroundColor,
  onFailure,
}: ReaderPageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { WebView } = useDevice();
  const insets = useSafeAreaInsets();
  const [loadIndex, setLoadIndex] = useState(0);
  const lastShownLoadIndex = useRef(-1);
  const insetStyle = { marginLeft: insets.left, marginRight: insets.right };

  useHostEvent(host, 'relocated', () => {
    lastShownLoadIndex.current = loadIndex;
  });

  useHostEvent(host, 'readerFailed', () => {
    if (lastShownLoadIndex.current !== loadIndex) onFailure();
    else showToast({ tone: 'error', message: t('reader.commandFailed') });
  });

  function handleProcessEnd(): void {
    if (loadIndex - lastShownLoadIndex.current >= MAX_FAILED_LOAD_COUNT) onFailure();
    else setLoadIndex(loadIndex + 1);
  }

  return (
    <View style={[styles.page, insetStyle]}>
      <WebView
        key={loadIndex}
        ref={attachWebView}
        html={READER_HTML}
        backgroundColor={backgroundColor}
        onMessage={(message) => host.handleMessage(message)}
        onProcessEnd={handleProcessEnd}
      />
    </View>
  );
}

const useStyles = createStyles(() => ({ page: { flex: 1 } }));
