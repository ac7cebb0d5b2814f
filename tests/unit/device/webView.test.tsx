import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { WebView as SystemWebView } from 'react-native-webview';

import { WebView } from '../../../src/device/native/WebView';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

const baseUrl = 'https://reader.hearthleaf.invalid/';

function renderWebView(props = {}) {
  render(<WebView html="<p>Chapter 1</p>" backgroundColor="#ffffff" {...props} />);
  return SystemWebView.mock.lastCall[0];
}

test.each([
  [{ url: baseUrl, isTopFrame: true, navigationType: 'other' }, true],
  [{ url: `blob:${baseUrl}1`, isTopFrame: false }, true],
  [{ url: 'about:blank', isTopFrame: false }, true],
  [{ url: baseUrl, isTopFrame: true, navigationType: 'click' }, false],
  [{ url: `blob:${baseUrl}1`, isTopFrame: true }, false],
  [{ url: 'https://books.test/', isTopFrame: false }, false],
  [{ url: 'tel:123', isTopFrame: true }, false],
  [{ url: `blob:${baseUrl}1` }, true],
  [{ url: 'https://books.test/' }, false],
])('for the load %j, returns %s', (request, isAllowed) => {
  expect(renderWebView().onShouldStartLoadWithRequest(request)).toBe(isAllowed);
});

test('passes the same dataDetectorTypes array on every render', () => {
  expect(renderWebView().dataDetectorTypes).toBe(renderWebView().dataDetectorTypes);
});

test('passes the text of a page message to onMessage', () => {
  const onMessage = jest.fn();

  renderWebView({ onMessage }).onMessage({ nativeEvent: { data: 'ready' } });

  expect(onMessage).toHaveBeenCalledWith('ready');
});

test('posts a message to the page', () => {
  const ref = createRef();
  const postMessage = jest.fn();
  renderWebView({ ref }).ref.current = { postMessage };

  ref.current.postMessage('next');

  expect(postMessage).toHaveBeenCalledWith('next');
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])('reports %s', (eventName) => {
  const onProcessEnd = jest.fn();

  renderWebView({ onProcessEnd })[eventName]();

  expect(onProcessEnd).toHaveBeenCalledTimes(1);
});
