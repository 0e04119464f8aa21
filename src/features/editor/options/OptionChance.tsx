import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { COMPACT_FONT_SCALE, Text } from '../../../components';
import { formatPercentage } from '../../../domain/odds';
import { createStylesHook } from '../../../theme';
import { findPreviewOption } from '../draftPreview';
import type { EditorStore } from '../editorStore';

interface OptionChanceProps {
  store: EditorStore;
  optionId: string;
  /** Shown in place of the percentage. */
  replacement?: string;
}

/** Subscribes on its own, so that a new weight renders the other rows' percentages only. */
export const OptionChance = memo(function OptionChance({
  store,
  optionId,
  replacement,
}: OptionChanceProps): ReactNode {
  const styles = useStyles();
  const probability = useStore(
    store,
    ({ preview }) => findPreviewOption(preview, optionId)?.probability ?? 0,
  );
  return (
    <View accessible style={styles.chance}>
      <Text
        variant="caption"
        tone="muted"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.title}
      >
        Chance
      </Text>
      <Text variant="heading" tone={replacement || probability === 0 ? 'muted' : 'accent'}>
        {replacement ?? formatPercentage(probability)}
      </Text>
    </View>
  );
});

const useStyles = createStylesHook(({ spacing }) => ({
  chance: {
    minWidth: 76,
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginStart: 'auto',
    paddingEnd: spacing.xs,
  },
  title: { fontSize: 12, lineHeight: 16 },
}));
