import type { TextStyle } from 'react-native';

/** Each weight is its own family, so no style sets `fontWeight`. */
export const FONT_FAMILIES = {
  regular: 'Outfit_400Regular',
  semiBold: 'Outfit_600SemiBold',
  bold: 'Outfit_700Bold',
  extraBold: 'Outfit_800ExtraBold',
  serif: 'Fraunces_700Bold',
} as const;

export const MIN_TOUCH_SIZE = 44;

export const radius = { sm: 10, md: 16, lg: 22, xl: 28, pill: 999 } as const;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const animation = { fastMs: 120, normalMs: 220, slowMs: 360, pressScale: 0.97 } as const;

export const typography = {
  hero: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, lineHeight: 31 },
  heading: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 18, lineHeight: 24 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  captionStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
