import Check from 'lucide-react-native/icons/check';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles, radii } from '../theme';
import { Icon } from './Icon';

interface SelectionMarkProps {
  isSelected: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The round tick of an item in a multiple selection. The item itself carries the checked state. */
export function SelectionMark({ isSelected, style }: SelectionMarkProps) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isSelected && styles.selectedMark, style]}>
      {isSelected && <Icon icon={Check} color="onPrimary" size={16} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.borderStrong,
    borderRadius: radii.pill,
  },
  selectedMark: { borderWidth: 0, backgroundColor: colors.primary },
}));
