import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface WebViewHandle {
  postMessage(message: string): void;
  /** On Android, a page cannot take the keyboard from a native input without this. */
  requestFocus(): void;
}

/**
 * A page sends with `window.ReactNativeWebView.postMessage` and receives `message` events;
 * `webviews/bridge.ts` wraps both.
 */
export interface WebViewHostProps {
  /** `asset` is the Metro module id of a bundled HTML file. */
  source: { asset: number } | { html: string };
  /** Lets the page read the app's files with XMLHttpRequest. */
  hasFileAccess?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<WebViewHandle>;
  onMessage?: (message: string) => void;
  /** The page failed to load or its process died. Remount with a new key to recover. */
  onTerminated?: () => void;
}

export type WebViewHost = ComponentType<WebViewHostProps>;
