import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getTheme } from './themes';
import type { Theme } from './types';

const ThemeContext = createContext<Theme>(getTheme(0));

interface ThemeProviderProps {
  themeIndex: number;
  children: ReactNode;
}

export function ThemeProvider({ themeIndex, children }: ThemeProviderProps): ReactNode {
  return <ThemeContext value={getTheme(themeIndex)}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the current theme's style sheet. Each sheet is created once. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(createStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }
  return function useStyles() {
    return getStyles(useTheme());
  };
}
