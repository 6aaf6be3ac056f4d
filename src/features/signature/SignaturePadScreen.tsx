import { toByteArray } from 'base64-js';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import Eraser from 'lucide-react-native/icons/eraser';
import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { Button } from '../../components/Button';
import { OperationSheet } from '../../components/OperationSheet';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { showToast } from '../../components/Toast';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import type { Point } from '../../core/geometry';
import { useLibrary } from '../../documents/hooks';
import { useOperation } from '../../documents/useOperation';
import { inkColors, spacing } from '../../theme';
import type { ScreenProps } from '../routes';
import { SIGN_CHIP } from './chip';
import { DrawingPad } from './DrawingPad';

const INK_OPTIONS = [
  { value: inkColors.black, label: 'Black' },
  { value: inkColors.blue, label: 'Blue' },
];

export function SignaturePadScreen({ navigation }: ScreenProps<'SignaturePad'>) {
  const library = useLibrary();
  const operation = useOperation();
  const inkLayerRef = useRef<View>(null);
  const [strokes, setStrokes] = useState<Point[][]>([]);
  const [color, setColor] = useState(inkColors.black);
  const [isSideways, setIsSideways] = useState(false);
  const isEmpty = strokes.length === 0;
  const guard = useLeaveGuard(!isEmpty, {
    title: 'Discard this signature?',
    message: 'It has not been saved.',
  });

  // A stroke from left to right would otherwise be iOS's swipe to go back.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  const startStroke = useCallback((point: Point) => setStrokes((all) => [...all, [point]]), []);
  const extendStroke = useCallback(
    (point: Point) => setStrokes((all) => [...all.slice(0, -1), [...(all.at(-1) ?? []), point]]),
    [],
  );

  async function saveSignature() {
    const signature = await operation.run('Saving signature', async () => {
      const base64 = await captureRef(inkLayerRef, { format: 'png', result: 'base64' });
      return library.signatures.add({ strokes, colour: color, png: toByteArray(base64) });
    });
    if (!signature) return;
    void notificationAsync(NotificationFeedbackType.Success);
    showToast('Added to your signatures');
    guard.allowLeave();
    navigation.goBack();
  }

  return (
    <Screen
      header={<ScreenHeader title="New signature" subtitle="Kept only on this phone" />}
      footer={
        <Button
          label="Save"
          accessibilityLabel="Save signature"
          disabled={isEmpty}
          onPress={() => void saveSignature()}
        />
      }
    >
      <View style={styles.actions}>
        <View style={styles.action}>
          <SegmentedControl
            accessibilityLabel="Ink colour"
            options={INK_OPTIONS}
            value={color}
            onChange={setColor}
          />
        </View>
        <Button
          label={isSideways ? 'Upright' : 'Sideways'}
          accessibilityLabel={isSideways ? 'Sign upright' : 'Sign sideways'}
          icon={isSideways ? RectangleVertical : RectangleHorizontal}
          variant="secondary"
          size="small"
          disabled={!isEmpty}
          onPress={() => setIsSideways(!isSideways)}
        />
      </View>
      <DrawingPad
        inkLayerRef={inkLayerRef}
        strokes={strokes}
        color={color}
        isSideways={isSideways}
        onStrokeStart={startStroke}
        onStrokeExtend={extendStroke}
      />
      <View style={styles.actions}>
        <Button
          label="Undo"
          icon={Undo2}
          variant="secondary"
          disabled={isEmpty}
          onPress={() => setStrokes(strokes.slice(0, -1))}
          style={styles.action}
        />
        <Button
          label="Clear"
          icon={Eraser}
          variant="secondary"
          disabled={isEmpty}
          onPress={() => setStrokes([])}
          style={styles.action}
        />
      </View>
      <OperationSheet operation={operation} chip={SIGN_CHIP} />
      {guard.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
