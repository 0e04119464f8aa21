import type { ReactNode, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme, type Theme } from '../theme';

const TONE_COLORS = {
  default: 'text',
  muted: 'textMuted',
  accent: 'accent',
  onAccent: 'onAccent',
  danger: 'danger',
} as const;

export type TextTone = keyof typeof TONE_COLORS;

export function getToneColor({ colors }: Theme, tone: TextTone): string {
  return colors[TONE_COLORS[tone]];
}

/** Layouts are designed for the system text size up to 200%. */
export const MAX_FONT_SCALE = 2;
/** For text in a control or bar whose height is fixed. */
export const COMPACT_FONT_SCALE = 1.3;

export interface TextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  variant?: keyof Theme['typography'];
  tone?: TextTone;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'default',
  centered,
  style,
  ...props
}: TextProps): ReactNode {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        theme.typography[variant],
        { color: getToneColor(theme, tone) },
        // Explicit, so that a name in a right-to-left script lines up with the rest of its list.
        { textAlign: centered ? 'center' : 'left' },
        style,
      ]}
    />
  );
}
