import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Pill } from '../../../components';
import { getOptionStatus } from '../../../domain/eligibility';
import { formatCount } from '../../../domain/text';
import { createStylesHook } from '../../../theme';
import { findPreviewOption, type PreviewOption } from '../draftPreview';
import type { EditorStore } from '../editorStore';

function describeWins(option: PreviewOption | undefined): string | null {
  if (!option || option.winCount === 0) return null;
  const wins = formatCount(option.winCount, 'win');
  if (option.removed) return 'Picked';
  return getOptionStatus(option) === 'capped' ? `${wins}, limit reached` : wins;
}

interface OptionStatusProps {
  store: EditorStore;
  optionId: string;
}

export const OptionStatus = memo(function OptionStatus({
  store,
  optionId,
}: OptionStatusProps): ReactNode {
  const styles = useStyles();
  const wins = useStore(store, ({ preview }) => describeWins(findPreviewOption(preview, optionId)));
  const isDuplicate = useStore(
    store,
    ({ preview }) => findPreviewOption(preview, optionId)?.isDuplicate,
  );
  if (!wins && !isDuplicate) return null;
  return (
    <View style={styles.pills}>
      {wins && <Pill icon="trophy-outline" label={wins} />}
      {isDuplicate && <Pill tone="accent" icon="content-copy" label="Duplicate, each can win" />}
    </View>
  );
});

const useStyles = createStylesHook(({ spacing }) => ({
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
  },
}));
