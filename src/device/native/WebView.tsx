import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { WebView as SystemWebView } from 'react-native-webview';
import type {
  DataDetectorTypes,
  ShouldStartLoadRequest,
} from 'react-native-webview/lib/WebViewTypes';

import type { WebViewProps } from '../webView';

/** Gives the page a secure origin. No resolver answers for the reserved `.invalid` domain. */
const BASE_URL = 'https://reader.hearthleaf.invalid/';

// The library opens a URL outside its whitelist in another app, so every URL must pass it.
const ALL_ORIGINS = ['*'];

// On iOS the library warns whenever this prop is a new array.
const DATA_DETECTOR_TYPES: DataDetectorTypes[] = ['none'];

/** iOS calls this for the initial load. Android does not, and passes `url` only. */
function isLoadAllowed({ url, isTopFrame, navigationType }: ShouldStartLoadRequest): boolean {
  const isInitialLoad = url === BASE_URL && navigationType === 'other';
  const isLocalSubframe = !isTopFrame && /^(about|blob):/.test(url);
  return isInitialLoad || isLocalSubframe;
}

/** Without a handler, Android opens a `target="_blank"` link in the browser. */
function ignoreNewWindow(): void {}

export function WebView({
  ref,
  html,
  backgroundColor,
  style,
  onMessage,
  onProcessEnd,
}: WebViewProps): ReactElement {
  const webViewRef = useRef<SystemWebView>(null);
  useImperativeHandle(
    ref,
    () => ({ postMessage: (text) => webViewRef.current?.postMessage(text) }),
    [],
  );

  return (
    <SystemWebView
      ref={webViewRef}
      source={{ html, baseUrl: BASE_URL }}
      containerStyle={style}
      style={{ backgroundColor }}
      originWhitelist={ALL_ORIGINS}
      allowFileAccess={false}
      allowsLinkPreview={false}
      dataDetectorTypes={DATA_DETECTOR_TYPES}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textZoom={100}
      onShouldStartLoadWithRequest={isLoadAllowed}
      onOpenWindow={ignoreNewWindow}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={() => onProcessEnd()}
      onRenderProcessGone={() => onProcessEnd()}
    />
  );
}
