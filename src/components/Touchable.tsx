import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { createStylesHook, MIN_TOUCH_SIZE } from '../theme';
import { recordPressedControl } from './screenReader';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button of at least 44 pt that shrinks slightly while pressed. */
export function Touchable({ style, disabled, onPress, ...props }: TouchableProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...props}
      onPress={
        onPress &&
        ((event) => {
          recordPressedControl(event);
          onPress(event);
        })
      }
      style={({ pressed }) => [
        styles.base,
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
    />
  );
}

const useStyles = createStylesHook(({ animation }) => ({
  base: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.85, transform: [{ scale: animation.pressScale }] },
  disabled: { opacity: 0.45 },
}));
