import type { TextStyle } from 'react-native';

export const colors = {
  page: '#09090B',
  surface: '#18181B',
  card: '#27272A',
  border: '#3F3F46',
  borderStrong: '#71717A',
  text: '#FAFAFA',
  textMuted: '#A1A1AA',
  brand: '#F97316',
  brandPressed: '#EA580C',
  onBrand: '#09090B',
  success: '#22C55E',
  warning: '#FACC15',
  danger: '#EF4444',
  /** A red that keeps 4.5:1 contrast behind `text`. */
  dangerFill: '#DC2626',
  scrim: '#09090BCC',
  transparent: 'transparent',
} as const;

/** `fill` is `color` at 12% and `border` at 35%. `text` keeps 4.5:1 contrast on `fill`. */
function createTone(color: string, text: string) {
  return { color, text, fill: `${color}1F`, border: `${color}59` };
}

export const tones = {
  neutral: createTone(colors.textMuted, '#D4D4D8'),
  brand: createTone(colors.brand, '#FB923C'),
  success: createTone(colors.success, '#4ADE80'),
  warning: createTone(colors.warning, colors.warning),
  danger: createTone(colors.danger, '#FB8585'),
} as const;
export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, page: 18, xl: 24 } as const;

export const radii = { sm: 4, md: 6, lg: 8, full: 999 } as const;

export const sizes = { touchTarget: 48, control: 52, maxContentWidth: 480 } as const;

export const durationsMs = { press: 90, transition: 220 } as const;

export const fonts = {
  display: 'BebasNeue_400Regular',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  bold: 'Inter_700Bold',
} as const;

export const textStyles = {
  title: { fontFamily: fonts.display, fontSize: 44, lineHeight: 48, color: colors.text },
  cardTitle: { fontFamily: fonts.display, fontSize: 30, lineHeight: 34, color: colors.text },
  sectionTitle: { fontFamily: fonts.display, fontSize: 24, lineHeight: 28, color: colors.text },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22, color: colors.text },
  muted: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22, color: colors.textMuted },
  strong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 22, color: colors.text },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 21, color: colors.text },
  label: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18, color: colors.textMuted },
  caption: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16, color: colors.text },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
    color: colors.brand,
  },
} as const satisfies Record<string, TextStyle>;
