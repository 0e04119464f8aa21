import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button, FieldError, IconButton, Switch, Text } from '../../../components';
import { createStylesHook, MIN_TOUCH_SIZE } from '../../../theme';
import { areMaxWinsOverridden } from '../draftPreview';
import type { EditorStore } from '../editorStore';
import { Hint, MAX_WINS_HINT } from '../Hint';
import { useFieldRequest } from '../useFieldRequest';
import type { OptionCommands } from './useOptionCommands';

const NUMBERS_LABEL = 'Weights and limits';

interface OptionListHeaderProps {
  store: EditorStore;
  commands: OptionCommands;
  isReadOnly: boolean;
  scrollToView(view: View): void;
}

export function OptionListHeader({
  store,
  commands,
  isReadOnly,
  scrollToView,
}: OptionListHeaderProps): ReactNode {
  const styles = useStyles();
  const isWeighted = useStore(store, ({ draft }) => draft.oddsMode === 'weighted');
  const showsNumbers = useStore(store, (state) => state.showsNumbers);
  const showsMaxWinsHint = useStore(store, ({ preview }) => areMaxWinsOverridden(preview));
  const error = useStore(store, ({ preview }) => preview.listError);
  const viewRef = useRef<View>(null);

  useFieldRequest(
    store,
    ({ field }) => field === 'options',
    () => viewRef.current && scrollToView(viewRef.current),
  );

  return (
    <View ref={viewRef} collapsable={false} style={styles.header}>
      <View style={styles.bar}>
        {!isWeighted && (
          <Switch
            label={NUMBERS_LABEL}
            value={showsNumbers}
            onChange={(value) => store.setState({ showsNumbers: value })}
          />
        )}
        <Text aria-hidden={!isWeighted} variant="captionStrong" tone="muted" style={styles.label}>
          {isWeighted ? 'Weighted odds' : NUMBERS_LABEL}
        </Text>
        {!isReadOnly && (
          <View style={styles.orderButtons}>
            <IconButton
              variant="plain"
              icon="shuffle-variant"
              label="Shuffle"
              onPress={commands.shuffle}
            />
            <IconButton
              variant="plain"
              icon="sort-alphabetical-ascending"
              label="Sort by name"
              onPress={commands.sortByName}
            />
          </View>
        )}
      </View>
      {!isWeighted && showsNumbers && !isReadOnly && (
        <Hint message="Fair odds ignore weights.">
          <Button
            size="small"
            label="Use weights"
            onPress={() => store.updateDraft({ oddsMode: 'weighted' })}
          />
        </Hint>
      )}
      {showsMaxWinsHint && <Hint message={MAX_WINS_HINT} />}
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  header: { gap: spacing.sm },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xs,
  },
  label: { flex: 1 },
  orderButtons: { flexDirection: 'row' },
}));
