import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { Icon, SearchField, Text, Touchable } from '../../components';
import { createStylesHook, useTheme } from '../../theme';
import { FilterSummary } from './FilterSummary';
import { describeFilter, searchFilters, type HistoryFilter } from './historyFilters';

/** A longer list gets a search field. */
export const MAX_UNSEARCHED_FILTER_COUNT = 8;

export interface FilterListProps {
  filters: readonly HistoryFilter[];
  selectedFilter: HistoryFilter;
  onSelect(wheelId: string | null): void;
}

export function FilterList({ filters, selectedFilter, onSelect }: FilterListProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const isSearchable = filters.length > MAX_UNSEARCHED_FILTER_COUNT;
  const matches = useMemo(
    () => (isSearchable && query ? searchFilters(filters, query) : filters),
    [isSearchable, filters, query],
  );

  return (
    <View style={styles.container}>
      {isSearchable && (
        <View style={styles.search}>
          <SearchField label="Search wheels" query={query} onChange={setQuery} />
        </View>
      )}
      {matches.length === 0 ? (
        <Text tone="muted" centered aria-live="polite" style={styles.noMatch}>
          No wheel with that name has draws.
        </Text>
      ) : (
        <FlatList
          role="radiogroup"
          aria-label="Filter by wheel"
          data={matches}
          keyExtractor={({ label }) => label}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
          renderItem={({ item: filter }) => {
            const isSelected = filter.wheelId === selectedFilter.wheelId;
            return (
              <Touchable
                role="radio"
                aria-label={`${filter.label}, ${describeFilter(filter)}`}
                aria-checked={isSelected}
                onPress={() => onSelect(filter.wheelId)}
                style={[styles.row, isSelected && styles.selectedRow]}
              >
                <FilterSummary filter={filter} />
                {isSelected && <Icon name="check" color={colors.accent} />}
              </Touchable>
            );
          }}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  container: { flexGrow: 1, flexShrink: 1 },
  search: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
  noMatch: { padding: spacing.xl },
  content: { gap: spacing.xxs, padding: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingEnd: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selectedRow: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
}));
