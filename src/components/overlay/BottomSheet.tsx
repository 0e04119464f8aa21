import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { createStylesHook, useTheme } from '../../theme';
import { IconButton } from '../IconButton';
import { COMPACT_FONT_SCALE, Text } from '../Text';
import { Overlay, type OverlayProps, type PanelProps } from './Overlay';

const DRAG_ACTIVATION_DISTANCE = 8;
const DRAG_CLOSE_DISTANCE = 90;

interface BottomSheetProps extends OverlayProps {
  subtitle?: string;
  /** Stays visible below the content. */
  footer?: ReactNode;
  /** False when `children` brings its own padding and scrolling. */
  scrolls?: boolean;
  children: ReactNode;
}

function SheetPanel({
  progress,
  titleRef,
  title,
  subtitle,
  footer,
  scrolls = true,
  onClose,
  children,
}: BottomSheetProps & PanelProps): ReactNode {
  const { spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const dragOffset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight + dragOffset.get() }],
  }));

  const dragGesture = Gesture.Pan()
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DRAG_CLOSE_DISTANCE) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0));
    });

  return (
    <View
      style={[
        styles.area,
        {
          paddingTop: insets.top + spacing.md,
          paddingHorizontal: Math.max(insets.left, insets.right),
        },
      ]}
    >
      <Animated.View style={[styles.panel, { paddingBottom: insets.bottom }, slideStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <View style={styles.titles}>
                <Text
                  ref={titleRef}
                  accessible
                  role="heading"
                  variant="heading"
                  numberOfLines={2}
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                  style={styles.title}
                >
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="caption" tone="muted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {scrolls ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </View>
  );
}

export function BottomSheet(props: BottomSheetProps): ReactNode {
  return <Overlay {...props} renderPanel={(panel) => <SheetPanel {...props} {...panel} />} />;
}

const useStyles = createStylesHook(({ colors, radius, spacing, shadow }) => ({
  area: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 600,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
    boxShadow: shadow.overlay,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1, paddingStart: spacing.xs },
  title: { fontSize: 20, lineHeight: 26 },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
