import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type Colors, fixedColors, typography, useColors } from '../theme';

export type TextColor = keyof Colors | 'onAccent';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: TextColor;
  isCentered?: boolean;
}

export function useTextColor(color: TextColor): string {
  const colors = useColors();
  return color === 'onAccent' ? fixedColors.onAccent : colors[color];
}

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: TextProps) {
  const textColor = useTextColor(color);
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        typography[variant],
        { color: textColor },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
