import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import { ScrollView } from 'react-native';

import { Button } from '../../components/Button';
import { Pressable } from '../../components/Pressable';
import type { Signature } from '../../documents/model';
import { createThemedStyles, fixedColors, radii, spacing } from '../../theme';
import { getInk, InkView } from './InkView';
import { PANEL_ROW_HEIGHT, SignPanel } from './SignPanel';

interface SignatureTrayProps {
  signatures: readonly Signature[];
  onChoose: (signature: Signature) => void;
  onDraw: () => void;
}

export function SignatureTray({ signatures, onChoose, onDraw }: SignatureTrayProps) {
  const styles = useStyles();
  if (signatures.length === 0) {
    return (
      <SignPanel hint="Draw it once, then use it on any PDF">
        <Button label="Draw your signature" icon={PenLine} onPress={onDraw} style={styles.wide} />
      </SignPanel>
    );
  }
  return (
    <SignPanel hint="Tap a signature to add it to this page">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tiles}
      >
        <Button
          label="New"
          accessibilityLabel="Draw a new signature"
          icon={Plus}
          variant="secondary"
          onPress={onDraw}
        />
        {signatures.map((signature, index) => (
          <Pressable
            key={signature.id}
            accessibilityLabel={`Add signature ${index + 1}`}
            onPress={() => onChoose(signature)}
            style={styles.tile}
          >
            <InkView ink={getInk(signature.strokes)} color={signature.colour} />
          </Pressable>
        ))}
      </ScrollView>
    </SignPanel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  wide: { flex: 1, marginHorizontal: spacing.xs },
  tiles: { gap: spacing.sm, paddingHorizontal: spacing.xs },
  tile: {
    width: 116,
    height: PANEL_ROW_HEIGHT,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: fixedColors.paper,
  },
}));
