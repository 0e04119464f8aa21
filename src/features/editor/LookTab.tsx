import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { ChoiceCard, COMPACT_FONT_SCALE, Section } from '../../components';
import { computeSegments } from '../../domain/segments';
import { WHEEL_STYLES } from '../../domain/wheelContent';
import { convertDraftTheme } from '../../domain/wheelDraft';
import { createStylesHook, getTheme } from '../../theme';
import { ThemePicker, WheelTile } from '../themePicker';
import { WHEEL_STYLE_NAMES } from '../wheel';
import type { EditorStore } from './editorStore';

/** The window width that fits the four style names side by side at the default text size. */
const MIN_ONE_ROW_WIDTH = 290;

interface LookTabProps {
  store: EditorStore;
  isReadOnly: boolean;
}

export function LookTab({ store, isReadOnly }: LookTabProps): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const fitsOneRow = width >= MIN_ONE_ROW_WIDTH * Math.min(fontScale, COMPACT_FONT_SCALE);
  const preview = useStore(store, (state) => state.preview);
  const segments = useMemo(() => computeSegments(preview), [preview]);

  function selectTheme(theme: number): void {
    const { draft } = store.getState();
    const oldPalette = getTheme(draft.theme).palette;
    store.updateDraft(convertDraftTheme(draft, theme, oldPalette, getTheme(theme).palette));
  }

  return (
    <>
      <Section title="Style">
        <View role="radiogroup" aria-label="Style" style={styles.row}>
          {WHEEL_STYLES.map((style) => (
            <ChoiceCard
              key={style}
              label={WHEEL_STYLE_NAMES[style]}
              isSelected={style === preview.style}
              disabled={isReadOnly}
              onPress={() => store.updateDraft({ style })}
              style={fitsOneRow ? styles.quarterCard : styles.halfCard}
            >
              <WheelTile themeIndex={preview.theme} wheelStyle={style} segments={segments} />
            </ChoiceCard>
          ))}
        </View>
      </Section>
      <Section title="Theme">
        <ThemePicker
          label="Theme"
          selectedIndex={preview.theme}
          segments={segments}
          wheelStyle={preview.style}
          disabled={isReadOnly}
          onSelect={selectTheme}
        />
      </Section>
    </>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  quarterCard: { flex: 1 },
  halfCard: { width: '50%' },
}));
