import Trash2 from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';

import { Pressable } from '../../components/Pressable';
import { Toolbar, ToolbarButton } from '../../components/Toolbar';
import { createThemedStyles, highlightColors, radii, sizes, spacing } from '../../theme';
import type { HighlightEditor } from './useHighlightEditor';

export function HighlightToolbar({ editor }: { editor: HighlightEditor }) {
  const styles = useStyles();
  const shownColor = editor.selectedHighlight?.colour ?? editor.nextColor;
  return (
    <Toolbar>
      <View role="radiogroup" aria-label="Highlight colour" style={styles.swatches}>
        {Object.entries(highlightColors).map(([name, colour]) => (
          <Pressable
            key={name}
            role="radio"
            accessibilityLabel={name}
            aria-checked={colour === shownColor}
            onPress={() => editor.chooseColor(colour)}
            style={[styles.ring, colour === shownColor && styles.chosenRing]}
          >
            <View style={[styles.swatch, { backgroundColor: colour }]} />
          </Pressable>
        ))}
      </View>
      <View style={styles.divider} />
      <ToolbarButton
        icon={Trash2}
        label="Remove"
        isDestructive
        disabled={!editor.selectedHighlight}
        onPress={editor.removeSelectedHighlight}
      />
    </Toolbar>
  );
}

const useStyles = createThemedStyles((colors) => ({
  swatches: { flexGrow: 3, flexDirection: 'row', justifyContent: 'space-around' },
  ring: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2.5,
    borderColor: colors.surface,
    borderRadius: radii.pill,
  },
  chosenRing: { borderColor: colors.text },
  swatch: { width: 32, height: 32, borderRadius: radii.pill },
  divider: { width: 1, height: 32, marginHorizontal: spacing.xs, backgroundColor: colors.border },
}));
