import type { ReaderCommand, ReaderEvent } from '../src/epub/readerProtocol';

const BRIDGE_POLL_INTERVAL_MS = 20;

export function postEvent(event: ReaderEvent): void {
  window.ReactNativeWebView?.postMessage(JSON.stringify(event));
}

export function reportFailure(error: unknown): void {
  postEvent({ type: 'readerFailed', message: String(error) });
}

/** Reports `ready` once the app has injected its bridge, then passes on each command. */
export function connectBridge(onCommand: (command: ReaderCommand) => void): void {
  const handleMessage = (event: Event): void => {
    const { data, source } = event as MessageEvent<unknown>;
    // react-native-webview's events have no source; an embedding page is the parent.
    const isFromApp = source === null || source === window.parent;
    if (isFromApp && typeof data === 'string') onCommand(JSON.parse(data) as ReaderCommand);
  };
  // Messages arrive on `window` on iOS and on `document` on Android.
  window.addEventListener('message', (event) => event.target === window && handleMessage(event));
  document.addEventListener('message', handleMessage);

  const reportReady = (): void => {
    if (window.ReactNativeWebView) postEvent({ type: 'ready' });
    else setTimeout(reportReady, BRIDGE_POLL_INTERVAL_MS);
  };
  reportReady();
}
