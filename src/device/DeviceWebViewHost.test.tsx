import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { DeviceWebViewHost } from './DeviceWebViewHost';

const mockDownload = jest.fn();
const mockPostMessage = jest.fn();
const mockCopy = jest.fn();

jest.mock('expo-asset', () => ({ Asset: { fromModule: () => ({ downloadAsync: mockDownload }) } }));
jest.mock('expo-file-system', () => ({
  Paths: {
    cache: 'file:///container/Caches',
    document: { parentDirectory: { uri: 'file:///container/' } },
  },
  File: function createFile(...parts) {
    return { uri: parts.join('/'), copy: mockCopy };
  },
}));
jest.mock('react-native-webview', () => {
  const { View } = require('react-native');
  const { useImperativeHandle } = require('react');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
      return <View {...props} testID="web-view" />;
    },
  };
});

async function renderHost(props) {
  render(<DeviceWebViewHost source={{ asset: 1 }} {...props} />);
  return (await screen.findByTestId('web-view')).props;
}

beforeEach(() =>
  mockDownload.mockResolvedValue({ localUri: 'file:///bundle/page.html', name: 'page' }),
);

test('a page has no access to files by default', async () => {
  const webView = await renderHost();
  expect(webView.source).toEqual({ uri: 'file:///bundle/page.html' });
  expect(webView.allowFileAccessFromFileURLs).toBe(false);
  expect(webView.allowingReadAccessToURL).toBeUndefined();
});

test('on iOS, a page with file access is loaded from inside the readable directory', async () => {
  const expectedUri = Platform.select({
    ios: 'file:///container/Caches/webview-page.html',
    android: 'file:///bundle/page.html',
  });
  expect(await renderHost({ hasFileAccess: true })).toMatchObject({
    source: { uri: expectedUri },
    allowFileAccessFromFileURLs: true,
    allowingReadAccessToURL: 'file:///container/',
  });
});

test('relays messages in both directions', async () => {
  const [ref, onMessage] = [createRef(), jest.fn()];
  const webView = await renderHost({ ref, onMessage });
  ref.current.postMessage('request');
  webView.onMessage({ nativeEvent: { data: 'response' } });
  expect(mockPostMessage).toHaveBeenCalledWith('request');
  expect(onMessage).toHaveBeenCalledWith('response');
});

test('refuses navigation to the network', async () => {
  const { onShouldStartLoadWithRequest } = await renderHost();
  expect(onShouldStartLoadWithRequest({ url: 'https://example.com' })).toBe(false);
  expect(onShouldStartLoadWithRequest({ url: 'file:///bundle/page.html' })).toBe(true);
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone', 'onError'])(
  'reports %s as termination',
  async (eventName) => {
    const onTerminated = jest.fn();
    (await renderHost({ onTerminated }))[eventName]({ nativeEvent: {} });
    expect(onTerminated).toHaveBeenCalledTimes(1);
  },
);

test('reports an asset that cannot be read as termination', async () => {
  mockDownload.mockRejectedValue(new Error('no space'));
  const onTerminated = jest.fn();
  render(<DeviceWebViewHost source={{ asset: 1 }} onTerminated={onTerminated} />);
  await act(async () => {});
  expect(onTerminated).toHaveBeenCalledTimes(1);
});
