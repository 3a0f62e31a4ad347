import { Text, type TextProps } from 'react-native';

import { fonts, textStyles } from '../theme';

// Display text starts large; a higher multiplier would break single words across lines.
const DISPLAY_MAX_FONT_MULTIPLIER = 1.3;

/** The largest multiplier at which "professional" fits a column of half the screen's width. */
export const HALF_WIDTH_MAX_FONT_MULTIPLIER = 1.5;

interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  color?: string;
}

export function AppText({ variant = 'body', color, style, ...textProps }: AppTextProps) {
  const variantStyle = textStyles[variant];
  const isDisplay = variantStyle.fontFamily === fonts.display;
  return (
    <Text
      maxFontSizeMultiplier={isDisplay ? DISPLAY_MAX_FONT_MULTIPLIER : undefined}
      style={[variantStyle, color !== undefined && { color }, style]}
      {...textProps}
    />
  );
}
