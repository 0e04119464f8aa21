import type { ComponentProps, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { COMPACT_FONT_SCALE, Input, Text } from '../../../components';
import { createStylesHook, FONT_FAMILIES } from '../../../theme';

const MIN_WIDTH = 80;
const TITLE_HEIGHT = 16;

interface NumberFieldProps extends ComponentProps<typeof Input> {
  title: string;
  error?: string;
}

/** The input fills the frame, title included, so that the whole frame is its touch target. */
export function NumberField({ title, error, ...props }: NumberFieldProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const titleHeight = TITLE_HEIGHT * Math.min(fontScale, COMPACT_FONT_SCALE);
  return (
    <View
      style={[
        styles.frame,
        { flexBasis: MIN_WIDTH * fontScale },
        error !== undefined && styles.invalid,
      ]}
    >
      <Text
        aria-hidden
        variant="caption"
        tone="muted"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <Input
        accessibilityHint={error}
        selectTextOnFocus={!props.readOnly}
        {...props}
        style={[styles.input, { paddingTop: titleHeight }]}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius }) => ({
  frame: {
    flexGrow: 1,
    flexDirection: 'row',
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceRaised,
  },
  invalid: { borderColor: colors.danger },
  title: {
    position: 'absolute',
    top: 3,
    start: 10,
    fontSize: 12,
    lineHeight: TITLE_HEIGHT,
    pointerEvents: 'none',
  },
  input: { paddingHorizontal: 10, fontFamily: FONT_FAMILIES.semiBold },
}));
