import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Pill, Text, Touchable } from '../../../components';
import type { PastedEntry } from '../../../domain/pastedList';
import { createStylesHook, useTheme } from '../../../theme';

interface PastedEntryRowProps {
  entry: PastedEntry;
  onToggle(): void;
}

export function PastedEntryRow({ entry, onToggle }: PastedEntryRowProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { lineNumber, fields, isIncluded, isLikelyHeader, error } = entry;
  const name = fields.name || 'No name';
  const numbers = [
    fields.weight && `Weight ${fields.weight}`,
    fields.maxWins && `Max wins ${fields.maxWins}`,
  ].filter(Boolean);
  const detail = error ?? numbers.join(' · ');
  return (
    <Touchable
      role="checkbox"
      aria-label={`Line ${lineNumber}, ${name}`}
      aria-checked={isIncluded}
      accessibilityHint={detail}
      onPress={onToggle}
      style={styles.row}
    >
      <Text variant="caption" tone="muted" centered style={styles.lineNumber}>
        {lineNumber}
      </Text>
      <View style={styles.texts}>
        <Text
          variant="bodyStrong"
          tone={isIncluded ? 'default' : 'muted'}
          numberOfLines={2}
          style={!isIncluded && styles.excludedName}
        >
          {name}
        </Text>
        {detail !== '' && (
          <Text variant="caption" tone={error ? 'danger' : 'muted'}>
            {detail}
          </Text>
        )}
      </View>
      {isLikelyHeader && <Pill tone="accent" label="Header?" />}
      <Icon
        name={isIncluded ? 'checkbox-marked-circle' : 'checkbox-blank-circle-outline'}
        size={24}
        color={isIncluded ? colors.accent : colors.textMuted}
      />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingEnd: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  lineNumber: { minWidth: 26 },
  texts: { flex: 1 },
  excludedName: { textDecorationLine: 'line-through' },
}));
