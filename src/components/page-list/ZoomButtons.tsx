import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { View } from 'react-native';

import { createThemedStyles, floatingShadow, radii, spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { MAX_ZOOM, PAGE_MARGIN } from './pageLayout';

const ZOOM_FACTOR = 2;
/** A native view reports its limits with rounding errors. */
const ZOOM_TOLERANCE = 0.02;

interface ZoomButtonsProps {
  zoom: number;
  onZoom: (factor: number) => void;
}

/** The alternative to pinching. It floats over the pages, so "Zoom out" shows only when it applies. */
export function ZoomButtons({ zoom, onZoom }: ZoomButtonsProps) {
  const styles = useStyles();
  return (
    <View style={styles.buttons}>
      {zoom > 1 + ZOOM_TOLERANCE && (
        <IconButton
          icon={ZoomOut}
          accessibilityLabel="Zoom out"
          onPress={() => onZoom(1 / ZOOM_FACTOR)}
        />
      )}
      <IconButton
        icon={ZoomIn}
        accessibilityLabel="Zoom in"
        disabled={zoom >= MAX_ZOOM - ZOOM_TOLERANCE}
        onPress={() => onZoom(ZOOM_FACTOR)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  buttons: {
    ...floatingShadow,
    position: 'absolute',
    right: PAGE_MARGIN + spacing.sm,
    top: PAGE_MARGIN + spacing.sm,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
