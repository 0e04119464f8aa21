import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button, SearchField, Text } from '../../../components';
import { createStylesHook, useTheme } from '../../../theme';
import { ChoiceGrid } from './ChoiceGrid';
import { PickerLayout } from './PickerLayout';
import { searchIcons } from './searchIcons';

/** Grows with the text size, which moves "No icon" to a line of its own. */
const MIN_SEARCH_WIDTH = 150;

interface IconPickerProps {
  icon: string | null;
  color: string;
  onSelect(icon: string | null): void;
}

export function IconPicker({ icon, color, onSelect }: IconPickerProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const groups = searchIcons(query);

  const field = (
    <View style={styles.searchLine}>
      <View style={[styles.searchField, { flexBasis: MIN_SEARCH_WIDTH * fontScale }]}>
        <SearchField label="Search icons" query={query} onChange={setQuery} />
      </View>
      {icon !== null && query === '' && (
        <Button size="small" label="No icon" onPress={() => onSelect(null)} />
      )}
    </View>
  );
  return (
    <PickerLayout field={field}>
      {groups.map(({ title, choices }) => (
        <ChoiceGrid
          key={title}
          title={title}
          choices={choices}
          selectedValue={icon}
          getSwatch={(value, isSelected) => ({
            color: isSelected ? color : colors.surface,
            icon: value,
          })}
          onSelect={onSelect}
        />
      ))}
      {groups.length === 0 && (
        <View style={styles.empty}>
          <Text variant="bodyStrong" centered>
            No icons match “{query.trim()}”
          </Text>
          <Text tone="muted" centered>
            Try a broader word, like food or sport.
          </Text>
        </View>
      )}
    </PickerLayout>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  searchLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  searchField: { flexGrow: 1, flexShrink: 1 },
  empty: { gap: spacing.xs, paddingVertical: spacing.xl },
}));
