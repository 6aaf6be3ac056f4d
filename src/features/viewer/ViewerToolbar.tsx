import Highlighter from 'lucide-react-native/icons/highlighter';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lock from 'lucide-react-native/icons/lock';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import ScanText from 'lucide-react-native/icons/scan-text';
import Share from 'lucide-react-native/icons/share';
import Signature from 'lucide-react-native/icons/signature';
import Stamp from 'lucide-react-native/icons/stamp';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Toolbar, ToolbarButton } from '../../components/Toolbar';
import { spacing } from '../../theme';

export type ToolRoute = 'Highlight' | 'Sign' | 'FormFill' | 'Watermark' | 'PageOrganizer';
export type ToolSheet = 'protect' | 'compress' | 'ocr';

export interface ViewerToolbarProps {
  onOpenScreen: (route: ToolRoute) => void;
  onOpenSheet: (sheet: ToolSheet) => void;
  onShare: () => void;
}

/** Laid out by column, so that the two rows stay aligned and each label gets the width it needs. */
export function ViewerToolbar({ onOpenScreen, onOpenSheet, onShare }: ViewerToolbarProps) {
  return (
    <Toolbar style={styles.toolbar}>
      <View style={styles.column}>
        <ToolbarButton
          label="Highlight"
          icon={Highlighter}
          onPress={() => onOpenScreen('Highlight')}
        />
        <ToolbarButton label="Protect" icon={Lock} onPress={() => onOpenSheet('protect')} />
      </View>
      <View style={styles.column}>
        <ToolbarButton label="Sign" icon={Signature} onPress={() => onOpenScreen('Sign')} />
        <ToolbarButton label="Compress" icon={Minimize2} onPress={() => onOpenSheet('compress')} />
      </View>
      <View style={styles.column}>
        <ToolbarButton
          label="Fill"
          icon={TextCursorInput}
          onPress={() => onOpenScreen('FormFill')}
        />
        <ToolbarButton label="OCR" icon={ScanText} onPress={() => onOpenSheet('ocr')} />
      </View>
      <View style={styles.doubleColumn}>
        <View style={styles.row}>
          <ToolbarButton label="Watermark" icon={Stamp} onPress={() => onOpenScreen('Watermark')} />
          <ToolbarButton
            label="Pages"
            icon={LayoutGrid}
            onPress={() => onOpenScreen('PageOrganizer')}
          />
        </View>
        <Button label="Share" icon={Share} size="small" onPress={onShare} style={styles.share} />
      </View>
    </Toolbar>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexWrap: 'wrap' },
  column: { flexGrow: 1 },
  doubleColumn: { flexGrow: 2 },
  row: { flexDirection: 'row' },
  share: { margin: spacing.xs },
});
