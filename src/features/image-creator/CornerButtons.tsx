import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Icon, type LucideIcon } from '../../components/Icon';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import type { Point, Quad } from '../../core/geometry';
import { createThemedStyles, radii, spacing } from '../../theme';
import { clampCorner, CORNER_NAMES, describeCornerPosition, replaceCorner } from './corners';
import { EditorPanel, usePanelTileHeight } from './EditorPanel';

/** As shares of the photo's width or height. */
const SMALL_STEP = 0.005;
const LARGE_STEP = 0.05;

const DIRECTIONS = [
  { label: 'Left', icon: ArrowLeft, direction: { x: -1, y: 0 } },
  { label: 'Up', icon: ArrowUp, direction: { x: 0, y: -1 } },
  { label: 'Down', icon: ArrowDown, direction: { x: 0, y: 1 } },
  { label: 'Right', icon: ArrowRight, direction: { x: 1, y: 0 } },
];

interface TileButtonProps {
  icon: LucideIcon;
  label: string;
  accessibilityLabel: string;
  /** Makes the button a toggle. */
  isActive?: boolean;
  onPress: () => void;
}

function TileButton({ icon, label, isActive, ...props }: TileButtonProps) {
  const styles = useStyles();
  const height = usePanelTileHeight();
  const isToggle = isActive !== undefined;
  const iconColor = isToggle ? 'textSecondary' : 'primary';
  return (
    <Pressable
      {...props}
      role={isToggle ? 'switch' : 'button'}
      aria-checked={isActive}
      style={styles.button}
    >
      <View style={[styles.tile, { height }, isToggle && styles.toggle, isActive && styles.active]}>
        <Icon icon={icon} color={isActive ? 'onPrimary' : iconColor} />
      </View>
      <Text
        variant="caption"
        color={isActive ? 'primary' : 'textSecondary'}
        isCentered
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Pressable>
  );
}

interface CornerButtonsProps {
  corners: Quad;
  detectedCorners: Quad | null;
  cornerIndex: number;
  /** Null closes the buttons. */
  onSelect: (cornerIndex: number | null) => void;
  onChange: (corners: Quad) => void;
}

/** The alternative to dragging a corner. */
export function CornerButtons({
  corners,
  detectedCorners,
  cornerIndex,
  onSelect,
  onChange,
}: CornerButtonsProps) {
  const styles = useStyles();
  const [usesLargeSteps, setUsesLargeSteps] = useState(false);
  const name = CORNER_NAMES[cornerIndex]!;

  function moveCorner(direction: Point) {
    const step = usesLargeSteps ? LARGE_STEP : SMALL_STEP;
    const { x, y } = corners[cornerIndex]!;
    const target = { x: x + direction.x * step, y: y + direction.y * step };
    const corner = clampCorner(target, detectedCorners ?? []);
    onChange(replaceCorner(corners, cornerIndex, corner));
    AccessibilityInfo.announceForAccessibility(describeCornerPosition(corner));
  }

  function selectNextCorner() {
    const nextIndex = (cornerIndex + 1) % CORNER_NAMES.length;
    onSelect(nextIndex);
    AccessibilityInfo.announceForAccessibility(`${CORNER_NAMES[nextIndex]} corner`);
  }

  return (
    <EditorPanel
      title={name}
      actions={[
        { label: 'Next corner', onPress: selectNextCorner },
        { label: 'Close', onPress: () => onSelect(null) },
      ]}
    >
      <View style={styles.row}>
        {DIRECTIONS.map(({ label, icon, direction }) => (
          <TileButton
            key={label}
            icon={icon}
            label={label}
            accessibilityLabel={`Move ${name.toLowerCase()} corner ${label.toLowerCase()}`}
            onPress={() => moveCorner(direction)}
          />
        ))}
        <TileButton
          icon={ChevronsRight}
          label="Big steps"
          accessibilityLabel="Big steps"
          isActive={usesLargeSteps}
          onPress={() => setUsesLargeSteps(!usesLargeSteps)}
        />
      </View>
    </EditorPanel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, gap: spacing.xs },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.primaryMuted,
  },
  toggle: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  active: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
