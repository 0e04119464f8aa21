import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, ThemeProvider, useTheme } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { COMPACT_FONT_SCALE, getToneColor, MAX_FONT_SCALE, Text } from '../Text';
import { Touchable } from '../Touchable';
import { useWindowLayout } from '../useWindowLayout';
import { useRouteChange } from './useRouteChange';

const DURATION_MS = 3500;
const ACTION_DURATION_MS = 8000;
/** The toast sits below the header, so that Back and Save stay reachable. */
const HEADER_HEIGHT = 64;

interface Toast {
  message: string;
  icon?: IconName;
  tone?: 'accent' | 'danger';
  action?: { label: string; onPress(): void };
}

type ThemedToast = Toast & { themeIndex: number };

const ToastContext = createContext<((toast: ThemedToast | null) => void) | null>(null);

function ToastView({ toast, onDismiss }: { toast: Toast; onDismiss(): void }): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {
    message,
    tone = 'accent',
    icon = tone === 'danger' ? 'alert-circle' : 'check-circle',
    action,
  } = toast;
  // A toast cannot scroll, and must not cover the screen.
  const maxFontScale = useWindowLayout().isNarrow ? COMPACT_FONT_SCALE : MAX_FONT_SCALE;
  const fadeMs = theme.animation.normalMs;
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action ? ACTION_DURATION_MS : DURATION_MS;
    opacity.set(withTiming(1, { duration: fadeMs }));
    const fadeTimer = setTimeout(
      () => opacity.set(withTiming(0, { duration: fadeMs })),
      durationMs,
    );
    const dismissTimer = setTimeout(onDismiss, durationMs + fadeMs);
    return () => {
      clearTimeout(fadeTimer);
      clearTimeout(dismissTimer);
    };
  }, [toast, onDismiss, opacity, fadeMs]);

  function handleActionPress(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <View style={[styles.area, { top: insets.top + HEADER_HEIGHT }]}>
      <Animated.View role="status" style={[styles.toast, !action && styles.passive, fadeStyle]}>
        <Icon name={icon} color={getToneColor(theme, tone)} />
        <Text variant="bodyStrong" maxFontSizeMultiplier={maxFontScale} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={handleActionPress} style={styles.action}>
            <Text variant="bodyStrong" tone="accent" centered maxFontSizeMultiplier={maxFontScale}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ThemedToast | null>(null);
  const dismissToast = useCallback(() => setToast(null), []);
  // An action such as Retry belongs to the screen that offered it.
  useRouteChange(toast?.action !== undefined, dismissToast);
  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <ThemeProvider themeIndex={toast.themeIndex}>
          <ToastView toast={toast} onDismiss={dismissToast} />
        </ThemeProvider>
      )}
    </ToastContext>
  );
}

/** Returns a function that replaces the current toast, in the caller's theme. Null removes it. */
export function useToast(): (toast: Toast | null) => void {
  const setToast = useContext(ToastContext);
  if (!setToast) throw new Error('useToast requires a ToastProvider');
  const themeIndex = useTheme().index;
  return useCallback(
    (toast) => setToast(toast && { ...toast, themeIndex }),
    [setToast, themeIndex],
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing, shadow }) => ({
  area: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: 480,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadow.overlay,
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: spacing.md, fontSize: 15, lineHeight: 20 },
  action: { justifyContent: 'center' },
}));
