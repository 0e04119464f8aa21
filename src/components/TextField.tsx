import { useState, type ReactNode, type Ref } from 'react';
import {
  Platform,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { createStylesHook, FONT_FAMILIES, MIN_TOUCH_SIZE, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { MAX_FONT_SCALE, Text } from './Text';

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** The accessible name. */
  label: string;
}

/** A themed text input without a frame, for custom field layouts. */
export function Input({ label, style, ...props }: InputProps): ReactNode {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      // iOS colors its caret with this prop. Android would fill the selection with it, opaquely.
      selectionColor={Platform.OS === 'ios' ? colors.accent : undefined}
      // In landscape, Android's keyboard would otherwise replace the screen with its own editor.
      disableFullscreenUI
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[styles.input, props.multiline && styles.multiline, style]}
    />
  );
}

export function FieldError({ message }: { message: string }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View role="alert" aria-live="polite" style={styles.error}>
      <Icon name="alert-circle" size={15} color={colors.danger} />
      <Text variant="caption" tone="danger" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

interface TextFieldProps extends InputProps {
  showsLabel?: boolean;
  icon?: IconName;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

/** A framed input with its label above and its error below. */
export function TextField({
  showsLabel = true,
  icon,
  error,
  containerStyle,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, containerStyle]}>
      {showsLabel && (
        <Text aria-hidden variant="overline" tone="muted" style={styles.label}>
          {props.label}
        </Text>
      )}
      <View
        style={[styles.frame, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        {icon && <Icon name={icon} color={colors.textMuted} />}
        <Input
          accessibilityHint={error}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  field: { gap: spacing.sm },
  label: { paddingHorizontal: spacing.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 50,
    paddingHorizontal: 14,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
  },
  multiline: { paddingVertical: spacing.md, textAlignVertical: 'top' },
  error: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  errorText: { flexShrink: 1 },
}));
