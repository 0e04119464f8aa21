import { applyAlpha, mixColors } from './colors';
import { THEME_DEFINITIONS } from './themeDefinitions';
import { animation, radius, spacing, typography } from './tokens';
import type { Theme, ThemeDefinition } from './types';

function createTheme(definition: ThemeDefinition, index: number): Theme {
  const { colors } = definition;
  const isDark = definition.scheme === 'dark';
  const shadowColor = isDark ? '#000000' : colors.text;
  return {
    ...definition,
    index,
    colors: {
      ...colors,
      accentLight: mixColors(colors.accent, '#FFFFFF', isDark ? 0.3 : 0.1),
      // On a dark surface, a tint of a warm accent turns grey. The glow color stays saturated.
      accentSoft: isDark
        ? mixColors(colors.border, colors.backgroundGlow, 0.55)
        : mixColors(colors.surface, colors.accent, 0.08),
      dangerSoft: mixColors(colors.surface, colors.danger, isDark ? 0.12 : 0.08),
      scrim: applyAlpha(shadowColor, isDark ? 0.66 : 0.42),
    },
    radius,
    spacing,
    typography,
    animation,
    shadow: {
      card: `0px 4px 14px ${applyAlpha(shadowColor, isDark ? 0.22 : 0.05)}`,
      overlay: `0px 12px 40px ${applyAlpha(shadowColor, isDark ? 0.5 : 0.16)}`,
      accentGlow: `0px 6px 22px ${applyAlpha(colors.accent, 0.3)}`,
    },
  };
}

export const THEMES: readonly Theme[] = THEME_DEFINITIONS.map(createTheme);

export function getTheme(index: number): Theme {
  const theme = THEMES[index];
  if (!theme) throw new RangeError(`index must be below ${THEMES.length}, received ${index}`);
  return theme;
}
