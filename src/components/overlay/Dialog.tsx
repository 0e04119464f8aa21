import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, useTheme } from '../../theme';
import { COMPACT_FONT_SCALE, Text } from '../Text';
import { Overlay, type OverlayProps, type PanelProps } from './Overlay';

interface DialogProps extends OverlayProps {
  message?: string;
  /** The dialog's buttons, which stay in view while the message scrolls. */
  children: ReactNode;
}

function DialogPanel({
  progress,
  titleRef,
  title,
  message,
  children,
}: DialogProps & PanelProps): ReactNode {
  const { spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.94 + 0.06 * progress.get() }],
  }));
  return (
    <View
      style={[
        styles.area,
        { paddingTop: insets.top + spacing.md, paddingBottom: insets.bottom + spacing.md },
      ]}
    >
      <Animated.View style={[styles.panel, entranceStyle]}>
        <ScrollView style={styles.scroll} contentContainerStyle={styles.content}>
          <Text
            ref={titleRef}
            accessible
            role="heading"
            variant="title"
            centered
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          {message ? (
            <Text tone="muted" centered>
              {message}
            </Text>
          ) : null}
        </ScrollView>
        <View style={styles.actions}>{children}</View>
      </Animated.View>
    </View>
  );
}

export function Dialog(props: DialogProps): ReactNode {
  return <Overlay {...props} renderPanel={(panel) => <DialogPanel {...props} {...panel} />} />;
}

const useStyles = createStylesHook(({ colors, radius, spacing, shadow }) => ({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadow.overlay,
  },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.sm },
  title: { fontSize: 21, lineHeight: 27 },
  actions: { gap: spacing.sm, padding: spacing.xl, paddingTop: spacing.md },
}));
