import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import type { WebViewProps } from '../../../src/device/webView';
import { processEndEvents } from './previewControls';

/** Writes `html` into a blank frame, so that the bridge object exists before its scripts run. */
function loadPage(frame: HTMLIFrameElement, html: string, pagePort: MessagePort): void {
  const pageWindow = frame.contentWindow;
  if (!pageWindow) throw new Error('frame is not attached to a document');

  const ReactNativeWebView = { postMessage: (text: string) => pagePort.postMessage(text) };
  Object.assign(pageWindow, { ReactNativeWebView });
  pagePort.onmessage = ({ data }: MessageEvent<string>) =>
    pageWindow.dispatchEvent(new MessageEvent('message', { data }));

  pageWindow.document.open();
  pageWindow.document.write(html);
  pageWindow.document.close();
}

/** An iframe with the native bridge's interface. It does not refuse navigation. */
export function BrowserWebView({
  ref,
  html,
  backgroundColor,
  style,
  onMessage,
  onProcessEnd,
}: WebViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const portRef = useRef<MessagePort>(null);
  const handleMessage = useEffectEvent((text: string) => onMessage(text));
  const handleProcessEnd = useEffectEvent(() => onProcessEnd());

  useImperativeHandle(
    ref,
    () => ({ postMessage: (text) => portRef.current?.postMessage(text) }),
    [],
  );

  // Each document gets its own frame, because a frame keeps the CSP of an earlier document.
  useEffect(() => {
    const { port1: appPort, port2: pagePort } = new MessageChannel();
    appPort.onmessage = ({ data }: MessageEvent<string>) => handleMessage(data);
    portRef.current = appPort;

    const frame = document.createElement('iframe');
    frame.dataset.testid = 'web-view';
    frame.style.cssText = 'display: block; width: 100%; height: 100%; border: 0';
    containerRef.current?.append(frame);
    loadPage(frame, html, pagePort);

    const unsubscribe = processEndEvents.subscribe(() => {
      frame.remove();
      handleProcessEnd();
    });
    return () => {
      unsubscribe();
      appPort.close();
      frame.remove();
    };
  }, [html]);

  return (
    <View style={[{ flex: 1, backgroundColor }, style]}>
      <div ref={containerRef} style={{ position: 'absolute', inset: 0 }} />
    </View>
  );
}
