import type { ReactNode } from 'react';
import { I18nManager, View } from 'react-native';

import { createStylesHook, MIN_TOUCH_SIZE } from '../theme';
import { IconButton } from './IconButton';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { useElementSize } from './useElementSize';
import { useWindowLayout } from './useWindowLayout';

interface HeaderProps {
  title: string;
  subtitle?: string;
  onBack(): void;
  /** A control at the end of the bar. */
  action?: ReactNode;
}

/** The bar of a pushed screen. */
export function Header({ title, subtitle, onBack, action }: HeaderProps): ReactNode {
  const styles = useStyles();
  const { isNarrow } = useWindowLayout();
  // Equal sides keep the title centered, unless it needs the room.
  const [actionSize, handleActionLayout] = useElementSize();
  return (
    <View style={styles.bar}>
      <View style={[styles.side, !isNarrow && { minWidth: actionSize?.width }]}>
        <IconButton
          icon={I18nManager.isRTL ? 'chevron-right' : 'chevron-left'}
          label="Back"
          onPress={onBack}
        />
      </View>
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="heading"
          centered
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            tone="muted"
            centered
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View onLayout={handleActionLayout} style={styles.action}>
        {action}
      </View>
    </View>
  );
}

/** The large title of a tab. */
export function TabHeader({ title, action }: Pick<HeaderProps, 'title' | 'action'>): ReactNode {
  const styles = useStyles();
  const { isShort } = useWindowLayout();
  return (
    <View style={[styles.bar, !isShort && styles.tallBar]}>
      <View style={styles.titles}>
        {!isShort && (
          <Text
            aria-hidden
            variant="overline"
            tone="accent"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            Spinlight
          </Text>
        )}
        <Text
          role="heading"
          variant={isShort ? 'title' : 'hero'}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {title}
        </Text>
      </View>
      {action}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  tallBar: { paddingVertical: spacing.md },
  side: { flexDirection: 'row' },
  action: { minWidth: MIN_TOUCH_SIZE },
  titles: { flex: 1 },
}));
