import { useCallback, useDeferredValue, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '../../../components';
import { LIMITS } from '../../../domain/limits';
import { createStylesHook } from '../../../theme';
import { AppearanceSheet } from '../appearance/AppearanceSheet';
import type { EditorStore } from '../editorStore';
import { PasteListButton } from '../paste/PasteListButton';
import { OptionListHeader } from './OptionListHeader';
import { OptionRow } from './OptionRow';
import { useOptionCommands } from './useOptionCommands';
import { WheelNameField } from './WheelNameField';

/** Enough rows to fill a screen. The others mount in a render that does not block the first. */
const FIRST_RENDER_ROW_COUNT = 12;
/** From this length, the buttons above the list are out of sight at its end. */
const LONG_LIST_LENGTH = 5;

interface OptionsTabProps {
  store: EditorStore;
  isReadOnly: boolean;
  masksOdds: boolean;
  scrollToView(view: View): void;
}

export function OptionsTab(props: OptionsTabProps): ReactNode {
  const { store, isReadOnly, scrollToView } = props;
  const styles = useStyles();
  const commands = useOptionCommands(store);
  const optionIds = useStore(
    store,
    useShallow(({ draft }) => draft.options.map(({ id }) => id)),
  );
  const rowCount = useDeferredValue<number>(LIMITS.optionCount.max, FIRST_RENDER_ROW_COUNT);
  // The id outlives `isVisible`, so that the sheet keeps its content while it closes.
  const [sheet, setSheet] = useState({ optionId: '', isVisible: false });
  const openSheet = useCallback((optionId: string) => setSheet({ optionId, isVisible: true }), []);

  return (
    <View style={styles.tab}>
      <WheelNameField store={store} isReadOnly={isReadOnly} scrollToView={scrollToView} />
      {!isReadOnly && (
        <View style={styles.buttons}>
          <Button
            size="small"
            icon="plus"
            label="Add option"
            onPress={commands.addOption}
            style={styles.button}
          />
          <PasteListButton store={store} onPaste={commands.pasteOptions} style={styles.button} />
        </View>
      )}
      <View style={styles.list}>
        <OptionListHeader {...props} commands={commands} />
        {optionIds.slice(0, rowCount).map((optionId, index) => (
          <OptionRow
            key={optionId}
            {...props}
            optionId={optionId}
            position={index + 1}
            commands={commands}
            onEditAppearance={openSheet}
          />
        ))}
        {!isReadOnly && optionIds.length >= LONG_LIST_LENGTH && (
          <Button
            variant="quiet"
            icon="plus"
            label="Add another"
            onPress={commands.addOption}
            style={styles.endButton}
          />
        )}
      </View>
      <AppearanceSheet
        store={store}
        optionId={sheet.optionId}
        visible={sheet.isVisible}
        onClose={() => setSheet({ ...sheet, isVisible: false })}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  tab: { gap: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
  list: { gap: spacing.sm },
  endButton: {
    borderRadius: radius.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
}));
