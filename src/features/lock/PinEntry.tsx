import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { COMPACT_FONT_SCALE, Icon, Text, useWindowLayout, type IconName } from '../../components';
import { useSettings } from '../../data';
import { PIN_LENGTH } from '../../domain/lock';
import { useServices } from '../../services/Services';
import { createStylesHook, MIN_TOUCH_SIZE, useTheme } from '../../theme';
import { Keypad } from './Keypad';
import { PinDots } from './PinDots';

export interface PinStatus {
  title: string;
  detail: string;
  isError?: boolean;
}

interface PinEntryProps {
  icon: IconName;
  status: PinStatus;
  disabled?: boolean;
  /** Called at the last digit. Resolves to whether the PIN was accepted. */
  onSubmit(pin: string): Promise<boolean>;
  /** The alternative to entering a PIN. */
  children: ReactNode;
}

/** Collects a PIN on the keypad, and starts again after each submission. */
export function PinEntry({
  icon,
  status,
  disabled = false,
  onSubmit,
  children,
}: PinEntryProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { feedback } = useServices();
  const { haptics } = useSettings();
  const { isLandscape, isShort } = useWindowLayout();
  const [digits, setDigits] = useState('');
  const [rejectionCount, setRejectionCount] = useState(0);
  const isSubmitting = digits.length === PIN_LENGTH;
  const isSideBySide = isLandscape && isShort;

  // While the keypad is disabled the detail changes every second, which is too often to announce.
  const announcement = disabled ? status.title : `${status.title}. ${status.detail}`;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  async function appendDigit(digit: string): Promise<void> {
    if (isSubmitting) return;
    const pin = digits + digit;
    setDigits(pin);
    if (pin.length < PIN_LENGTH) return;
    const isAccepted = await onSubmit(pin);
    setDigits('');
    if (isAccepted) return;
    setRejectionCount((count) => count + 1);
    if (haptics) feedback.playHaptic('error');
  }

  function deleteDigit(): void {
    if (!isSubmitting) setDigits(digits.slice(0, -1));
  }

  const alternative = <View style={styles.alternative}>{children}</View>;
  return (
    <View style={[styles.entry, isSideBySide && styles.sideBySide]}>
      <View style={[styles.summary, isSideBySide && styles.sideSummary]}>
        {(!isShort || isSideBySide) && (
          <View style={[styles.badge, status.isError && styles.errorBadge]}>
            <Icon name={icon} size={26} color={status.isError ? colors.danger : colors.accent} />
          </View>
        )}
        {/* The status must stay in view together with the keypad. */}
        <Text
          variant="heading"
          tone={status.isError ? 'danger' : 'default'}
          centered
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {status.title}
        </Text>
        <Text variant="caption" tone="muted" centered maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {status.detail}
        </Text>
        <PinDots digitCount={digits.length} rejectionCount={rejectionCount} />
        {isSideBySide && alternative}
      </View>
      <Keypad
        disabled={disabled}
        onDigit={(digit) => void appendDigit(digit)}
        onDelete={deleteDigit}
      />
      {!isSideBySide && alternative}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  entry: { alignItems: 'center', gap: spacing.md },
  sideBySide: { flexDirection: 'row' },
  summary: { alignItems: 'center', gap: spacing.xs },
  sideSummary: { flex: 1 },
  badge: {
    padding: 14,
    marginBottom: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accentSoft,
  },
  errorBadge: { backgroundColor: colors.dangerSoft },
  alternative: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
}));
