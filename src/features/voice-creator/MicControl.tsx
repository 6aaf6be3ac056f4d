import Mic from 'lucide-react-native/icons/mic';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { Gradient } from '../../components/Gradient';
import { Icon } from '../../components/Icon';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import { formatDuration } from '../../core/format';
import { createThemedStyles, fixedColors, radii, spacing } from '../../theme';
import { LevelMeter } from './LevelMeter';

interface MicControlProps {
  isListening: boolean;
  /** Shown while the microphone is off. */
  hint: string;
  disabled: boolean;
  onPress: () => void;
}

function ListeningHint() {
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setSeconds((previous) => previous + 1), 1000);
    return () => clearInterval(timer);
  }, []);
  return `Listening · ${formatDuration(seconds)} · tap to stop`;
}

export function MicControl({ isListening, hint, ...props }: MicControlProps) {
  const styles = useStyles();
  return (
    <View style={styles.control}>
      <LevelMeter isActive={isListening} />
      <Pressable
        {...props}
        accessibilityLabel={isListening ? 'Stop dictation' : 'Start dictation'}
        style={styles.halo}
      >
        <Gradient style={styles.button}>
          {isListening ? (
            <View style={styles.stop} />
          ) : (
            <Icon icon={Mic} color="onAccent" size={36} />
          )}
        </Gradient>
      </Pressable>
      <Text variant="strong" color="textSecondary" isCentered style={styles.hint}>
        {isListening ? <ListeningHint /> : hint}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  control: { alignItems: 'center', gap: spacing.xs },
  halo: { padding: 10, borderRadius: radii.pill, backgroundColor: colors.primaryMuted },
  button: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 42,
  },
  stop: { width: 26, height: 26, borderRadius: 7, backgroundColor: fixedColors.onAccent },
  hint: { fontWeight: '500', fontVariant: ['tabular-nums'] },
}));
