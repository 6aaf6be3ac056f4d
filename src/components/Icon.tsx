import type { LucideIcon } from 'lucide-react-native';

import { sizes } from '../theme';
import { type TextColor, useTextColor } from './Text';

export type { LucideIcon };

interface IconProps {
  icon: LucideIcon;
  color?: TextColor;
  size?: number;
}

export function Icon({ icon: Glyph, color = 'text', size = sizes.icon }: IconProps) {
  return <Glyph color={useTextColor(color)} size={size} strokeWidth={2} />;
}
