import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type Ref, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import editorPage from '../../../assets/generated/editor.html';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { clamp } from '../../core/geometry';
import { useServices } from '../../services/context';
import type { WebViewHandle } from '../../services/webViewHost';
import { useColors, useThemeName } from '../../theme';
import type { BodyChange, HostMessage, PageMessage, ToolbarState } from './editorMessages';

const MAX_FONT_SCALE = 2;

export interface RichTextEditorHandle {
  send(message: HostMessage): void;
}

interface RichTextEditorProps {
  /** Called each time the page starts, which it does again after its process dies. */
  getHtml: () => string;
  onChange: (change: BodyChange) => void;
  onToolbarState: (state: ToolbarState | null) => void;
  ref: Ref<RichTextEditorHandle>;
}

export function RichTextEditor({ getHtml, onChange, onToolbarState, ref }: RichTextEditorProps) {
  const { WebViewHost } = useServices();
  const webView = useRef<WebViewHandle>(null);
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');
  const [startCount, setStartCount] = useState(0);
  const colors = useColors();
  const scheme = useThemeName();
  // Below 1, iOS would zoom the page on focus, as it does for editable text under 16 px.
  const fontScale = clamp(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);

  function send(message: HostMessage) {
    // On Android, the page cannot take the keyboard from the title field by itself.
    if (message.type === 'focus' || message.type === 'command') webView.current?.requestFocus();
    webView.current?.postMessage(JSON.stringify(message));
  }

  const sendAppearance = () =>
    send({ type: 'appearance', appearance: { scheme, fontScale, colors } });
  useImperativeHandle(ref, () => ({ send }));
  const updateAppearance = useEffectEvent(sendAppearance);
  useEffect(() => updateAppearance(), [scheme, fontScale]);

  function receiveMessage(json: string) {
    const message = JSON.parse(json) as PageMessage;
    if (message.type === 'ready') {
      sendAppearance();
      send({ type: 'load', html: getHtml() });
    } else if (message.type === 'change') {
      setStatus('ready');
      onChange(message.change);
    } else {
      onToolbarState(message.state);
    }
  }

  function restartEditor() {
    setStatus('loading');
    setStartCount((count) => count + 1);
  }

  function handleTermination() {
    onToolbarState(null);
    // A page that dies while loading would do so again, so that waits for the user.
    if (status === 'ready') restartEditor();
    else setStatus('failed');
  }

  if (status === 'failed') {
    return (
      <EmptyState
        icon={TriangleAlert}
        isError
        title="The editor could not open"
        message="Your text is safe, and you can still export it."
        action={{ label: 'Try again', onPress: restartEditor }}
      />
    );
  }
  return (
    <View style={styles.fill}>
      <WebViewHost
        key={startCount}
        ref={webView}
        source={{ asset: editorPage }}
        accessibilityLabel="Text editor"
        style={styles.fill}
        onMessage={receiveMessage}
        onTerminated={handleTermination}
      />
      {status === 'loading' && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.surface }]}>
          <LoadingState label="Opening the editor" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
