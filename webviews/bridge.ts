declare global {
  interface Window {
    ReactNativeWebView: { postMessage(message: string): void };
  }
}

export function sendToHost(message: string): void {
  window.ReactNativeWebView.postMessage(message);
}

export function listenToHost(onMessage: (message: string) => void): void {
  // iOS dispatches on `window` and Android on `document`; capturing on `window` receives both.
  window.addEventListener('message', (event: MessageEvent<string>) => onMessage(event.data), true);
}
