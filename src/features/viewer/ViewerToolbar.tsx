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
import { radii, spacing } from '../../theme';

const SCREEN_TOOLS = [
  { label: 'Highlight', icon: Highlighter, route: 'Highlight' },
  { label: 'Sign', icon: Signature, route: 'Sign' },
  { label: 'Fill', icon: TextCursorInput, route: 'FormFill' },
  { label: 'Watermark', icon: Stamp, route: 'Watermark' },
  { label: 'Pages', icon: LayoutGrid, route: 'PageOrganizer' },
] as const;

const SHEET_TOOLS = [
  { label: 'Protect', icon: Lock, sheet: 'protect' },
  { label: 'Compress', icon: Minimize2, sheet: 'compress' },
  { label: 'OCR', icon: ScanText, sheet: 'ocr' },
] as const;

export type ToolRoute = (typeof SCREEN_TOOLS)[number]['route'];
export type ToolSheet = (typeof SHEET_TOOLS)[number]['sheet'];

export interface ViewerToolbarProps {
  onOpenScreen: (route: ToolRoute) => void;
  onOpenSheet: (sheet: ToolSheet) => void;
  onShare: () => void;
}

export function ViewerToolbar({ onOpenScreen, onOpenSheet, onShare }: ViewerToolbarProps) {
  return (
    <Toolbar style={styles.toolbar}>
      <View style={styles.row}>
        {SCREEN_TOOLS.map(({ route, ...tool }) => (
          <ToolbarButton
            key={route}
            {...tool}
            onPress={() => onOpenScreen(route)}
            style={styles.tool}
          />
        ))}
      </View>
      <View style={styles.row}>
        {SHEET_TOOLS.map(({ sheet, ...tool }) => (
          <ToolbarButton
            key={sheet}
            {...tool}
            onPress={() => onOpenSheet(sheet)}
            style={styles.tool}
          />
        ))}
        <View style={styles.shareCell}>
          <Button label="Share" icon={Share} size="small" onPress={onShare} style={styles.share} />
        </View>
      </View>
    </Toolbar>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'column', alignItems: 'stretch' },
  row: { flexDirection: 'row', alignItems: 'center' },
  // Five equal columns, in which a label that is too wide takes room from its neighbours.
  tool: { flexGrow: 1, flexBasis: 0, minWidth: 'auto' },
  shareCell: { flexGrow: 2, flexBasis: 0 },
  share: { marginHorizontal: spacing.xs, borderRadius: radii.control },
});
