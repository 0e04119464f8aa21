export { applyAlpha, computeContrast, getLabelColor, mixColors } from './colors';
export { createStylesHook, ThemeProvider, useTheme } from './ThemeProvider';
export { getTheme, THEMES } from './themes';
export { FONT_FAMILIES, MIN_TOUCH_SIZE } from './tokens';
export type { BackdropKind, ConfettiKind, Theme, ThemeColors } from './types';
export { useAppFonts } from './useAppFonts';
