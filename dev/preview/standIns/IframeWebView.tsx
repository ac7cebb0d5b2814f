import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WebViewProps } from '../../../src/device/webView';

// It precedes the document, so the document's Content Security Policy does not block it.
const bridgeScript = `<script>
  window.ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, '*') };
  window.navigation?.addEventListener('navigate', (event) => event.preventDefault());
</script>`;

export function IframeWebView({
  ref,
  html,
  backgroundColor,
  style,
  onMessage,
}: WebViewProps): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({
    postMessage: (text) => iframeRef.current?.contentWindow?.postMessage(text, '*'),
  }));

  useEffect(() => {
    function forwardMessage({ source, data }: MessageEvent<unknown>): void {
      if (source === iframeRef.current?.contentWindow && typeof data === 'string') {
        onMessage(data);
      }
    }
    window.addEventListener('message', forwardMessage);
    return () => window.removeEventListener('message', forwardMessage);
  }, [onMessage]);

  return (
    <View style={[styles.container, { backgroundColor }, style]}>
      <iframe
        ref={iframeRef}
        title="WebView"
        srcDoc={bridgeScript + html}
        style={{ flex: 1, border: 0 }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
