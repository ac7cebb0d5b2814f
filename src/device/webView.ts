import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface WebViewHandle {
  /** A message sent before the page has added its listeners is lost. */
  postMessage(text: string): void;
}

/**
 * Shows one HTML document and refuses to navigate away from it. The page sends with
 * `window.ReactNativeWebView.postMessage(text)`, and listens for `message` on both `window` (iOS)
 * and `document` (Android). It fills its parent unless `style` says otherwise.
 */
export interface WebViewProps {
  ref?: Ref<WebViewHandle>;
  html: string;
  backgroundColor: string;
  style?: StyleProp<ViewStyle>;
  onMessage(text: string): void;
  /** The system ended the page's process. Mount the component again, with a new `key`. */
  onProcessEnd(): void;
}
