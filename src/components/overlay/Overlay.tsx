import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  Pressable,
  StyleSheet,
  View,
  type Text,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { createStylesHook, useTheme } from '../../theme';
import { Portal } from './Portal';
import { useOverlayFocus } from './useOverlayFocus';
import { useRouteChange } from './useRouteChange';

export interface OverlayProps {
  visible: boolean;
  title: string;
  /** Called for the scrim, Android's back button, VoiceOver's escape gesture and a route change. */
  onClose(): void;
}

export interface PanelProps {
  /** From 0 (closed) to 1 (open). */
  progress: SharedValue<number>;
  /** Attach to the title, which takes the screen reader's focus. */
  titleRef: Ref<Text>;
}

interface OverlayContentProps extends OverlayProps {
  renderPanel(props: PanelProps): ReactNode;
}

function OverlayLayer({ visible, title, onClose, renderPanel }: OverlayContentProps): ReactNode {
  const { animation } = useTheme();
  const styles = useStyles();
  const progress = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const close = useEffectEvent(onClose);
  const titleRef = useOverlayFocus(visible);
  useRouteChange(visible, onClose);

  useEffect(() => {
    progress.set(
      withTiming(visible ? 1 : 0, {
        duration: animation.normalMs,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [visible, progress, animation]);

  useEffect(() => {
    if (!visible || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => subscription.remove();
  }, [visible]);

  return (
    // A flattened view would not be an ancestor of the panel, and would miss the escape gesture.
    <View
      collapsable={false}
      role="dialog"
      aria-label={title}
      aria-modal={visible}
      aria-hidden={!visible}
      onAccessibilityEscape={onClose}
      style={[styles.layer, !visible && styles.closing]}
    >
      <Animated.View style={[styles.scrim, scrimStyle]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.layer} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        {renderPanel({ progress, titleRef })}
      </KeyboardAvoidingView>
    </View>
  );
}

/** The scrim, transition and dismissal that BottomSheet and Dialog share. */
export function Overlay(props: OverlayContentProps): ReactNode {
  const { animation } = useTheme();
  const { visible } = props;
  // Stays true until the closing transition has ended.
  const [isMounted, setIsMounted] = useState(visible);
  if (visible && !isMounted) setIsMounted(true);

  // A layout effect runs before the panel mounts, so a field with autoFocus keeps its keyboard.
  useLayoutEffect(() => {
    if (isMounted) Keyboard.dismiss();
  }, [visible, isMounted]);

  useEffect(() => {
    if (visible || !isMounted) return;
    const timer = setTimeout(() => setIsMounted(false), animation.normalMs);
    return () => clearTimeout(timer);
  }, [visible, isMounted, animation]);

  if (!isMounted) return null;
  return (
    <Portal isModal={visible}>
      <OverlayLayer {...props} />
    </Portal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  layer: { flex: 1 },
  closing: { pointerEvents: 'none' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  keyboardArea: { flex: 1, pointerEvents: 'box-none' },
}));
