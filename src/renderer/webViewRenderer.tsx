import { type ComponentType, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import rendererPage from '../../assets/generated/renderer.html';
import { AppError } from '../core/errors';
import type { AssetLoader } from '../services/assetLoader';
import type { FileSystem } from '../services/fileSystem';
import type { Renderer } from '../services/renderer';
import type { WorkerFunctions } from '../services/rendererProtocol';
import type { WebViewHandle, WebViewHost } from '../services/webViewHost';
import { createChunkReader } from './chunkReader';
import { createPageConnection } from './pageConnection';
import { createRendererClient } from './rendererClient';

/** The system ends the process of a WebView in the background, so one failure is routine. */
const MAX_ATTEMPT_COUNT = 2;
const PAGE_SOURCE = { asset: rendererPage };

export function createWebViewRenderer(
  WebView: WebViewHost,
  fileSystem: FileSystem,
  assetLoader: AssetLoader,
): { renderer: Renderer; RendererHost: ComponentType } {
  const readFileChunk = createChunkReader(fileSystem, assetLoader);
  const usePage = create(() => ({ key: 0, connection: createPageConnection(readFileChunk) }));

  function restartPage() {
    usePage.getState().connection.close('page was restarted');
    usePage.setState(({ key }) => ({
      key: key + 1,
      connection: createPageConnection(readFileChunk),
    }));
  }

  async function runOnPage<Result>(call: (worker: WorkerFunctions) => Promise<Result>) {
    for (let attemptCount = 1; ; attemptCount++) {
      try {
        return await usePage.getState().connection.run(call);
      } catch (cause) {
        restartPage();
        if (attemptCount === MAX_ATTEMPT_COUNT) {
          throw new AppError('rendererUnavailable', `${attemptCount} attempts failed`, { cause });
        }
      }
    }
  }

  function RendererHost() {
    const { key, connection } = usePage();
    const attachWebView = useCallback(
      (webView: WebViewHandle | null) =>
        connection.attach((message) => webView?.postMessage(message)),
      [connection],
    );
    return (
      <View style={styles.hidden} aria-hidden>
        <WebView
          key={key}
          ref={attachWebView}
          source={PAGE_SOURCE}
          hasFileAccess
          accessibilityLabel="Page renderer"
          style={styles.webView}
          onMessage={connection.receiveMessage}
          // The next call restarts the page, so a page that cannot load never loops.
          onTerminated={() => connection.close('page was terminated')}
        />
      </View>
    );
  }

  const renderer = createRendererClient({
    execute: (request) => runOnPage((worker) => worker.execute(request)),
    async closeDocument(documentId) {
      // A page that is not running holds no document, and waiting for it would block other calls.
      if (!usePage.getState().connection.isRunning()) return;
      await runOnPage((worker) => worker.closeDocument(documentId));
    },
  });
  return { renderer, RendererHost };
}

const styles = StyleSheet.create({
  // A WebView smaller than one pixel does not run.
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
  webView: { flex: 1 },
});
