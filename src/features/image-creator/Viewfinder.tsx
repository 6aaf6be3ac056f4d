import { CameraView, type FlashMode } from 'expo-camera';
import * as Haptics from 'expo-haptics';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { formatCount } from '../../core/format';
import { MAX_BATCH_IMAGE_COUNT } from '../../core/limits';
import { fixedColors, radii, spacing } from '../../theme';
import { ImageThumbnail } from './ImageTile';
import { useImageBatch } from './useImageBatch';

const JPEG_QUALITY = 0.85;

const FLASH_MODES = {
  off: { label: 'Flash off', icon: ZapOff, next: 'auto' },
  auto: { label: 'Flash auto', icon: Zap, next: 'on' },
  on: { label: 'Flash on', icon: Zap, next: 'off' },
} as const satisfies Partial<Record<FlashMode, object>>;

interface ViewfinderProps {
  onClose: () => void;
  onUnavailable: () => void;
}

/** Each shot joins the batch at once, so closing the camera in any way keeps it. */
export function Viewfinder({ onClose, onUnavailable }: ViewfinderProps) {
  const batch = useImageBatch();
  const images = useStore(batch.store, (state) => state.images);
  const [initialCount] = useState(images.length);
  const shots = images.slice(initialCount);
  const lastShot = shots.findLast(({ thumbnail }) => thumbnail);
  const isFull = images.length >= MAX_BATCH_IMAGE_COUNT;

  const cameraRef = useRef<CameraView>(null);
  const [flash, setFlash] = useState<keyof typeof FLASH_MODES>('off');
  const [state, setState] = useState<'starting' | 'ready' | 'capturing'>('starting');

  async function takePhoto() {
    setState('capturing');
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    try {
      const picture = await cameraRef.current?.takePictureAsync({ quality: JPEG_QUALITY });
      if (picture) batch.add([{ uri: picture.uri, isCameraShot: true }]);
    } catch {
      showToast('The photo could not be taken. Try again.', 'error');
    } finally {
      setState('ready');
    }
  }

  function describeShots() {
    if (isFull) return `The limit is ${MAX_BATCH_IMAGE_COUNT} images per PDF`;
    return shots.length > 0
      ? formatCount(shots.length, 'photo')
      : 'Fit the whole page in the frame';
  }

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="light" />
      <View style={styles.topBar}>
        <IconButton
          icon={X}
          variant="scrim"
          accessibilityLabel="Close camera"
          disabled={state === 'capturing'}
          onPress={onClose}
        />
        <Button
          label={FLASH_MODES[flash].label}
          icon={FLASH_MODES[flash].icon}
          variant="accent"
          size="small"
          onPress={() => setFlash(FLASH_MODES[flash].next)}
          style={styles.pill}
        />
      </View>
      <View style={styles.stage}>
        <View style={styles.frame}>
          <CameraView
            ref={cameraRef}
            facing="back"
            flash={flash}
            onCameraReady={() => setState('ready')}
            onMountError={onUnavailable}
            style={StyleSheet.absoluteFill}
          />
        </View>
      </View>
      <Text aria-live="polite" variant="strong" color="onAccent" isCentered>
        {describeShots()}
      </Text>
      <View style={styles.controls}>
        <View style={styles.side}>
          {shots.length > 0 && (
            <View accessible role="img" accessibilityLabel="Last photo" style={styles.lastShot}>
              {lastShot && <ImageThumbnail image={lastShot} contentFit="cover" />}
            </View>
          )}
        </View>
        <Pressable
          accessibilityLabel="Take photo"
          disabled={state !== 'ready' || isFull}
          onPress={() => void takePhoto()}
          style={styles.shutter}
        >
          <View style={styles.shutterCore} />
        </Pressable>
        <View style={styles.side}>
          {shots.length > 0 && (
            <Button
              label="Done"
              size="small"
              disabled={state === 'capturing'}
              onPress={onClose}
              style={styles.done}
            />
          )}
        </View>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: spacing.md, backgroundColor: fixedColors.camera },
  topBar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  pill: { borderRadius: radii.pill, backgroundColor: fixedColors.scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // The proportions of the sensor, so that the frame shows what the photo will hold.
  frame: {
    width: '100%',
    maxHeight: '100%',
    aspectRatio: 3 / 4,
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  controls: { flexDirection: 'row', alignItems: 'center', paddingBottom: spacing.lg },
  side: { flex: 1, alignItems: 'center' },
  lastShot: {
    width: 56,
    height: 56,
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: fixedColors.onAccent,
    borderRadius: radii.control,
  },
  shutter: {
    padding: spacing.xs,
    borderWidth: 4,
    borderColor: fixedColors.onAccent,
    borderRadius: radii.pill,
  },
  shutterCore: { width: 60, height: 60, borderRadius: 30, backgroundColor: fixedColors.onAccent },
  done: { paddingHorizontal: spacing.lg, borderRadius: radii.pill },
});
