import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { BottomSheet, Icon, Touchable } from '../../components';
import { createStylesHook, useTheme } from '../../theme';
import { FilterList, MAX_UNSEARCHED_FILTER_COUNT, type FilterListProps } from './FilterList';
import { FilterSummary } from './FilterSummary';
import { describeFilter } from './historyFilters';

/** Shows the selected filter, and opens the others in a sheet. */
export function FilterButton({ filters, selectedFilter, onSelect }: FilterListProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const isSearchable = filters.length > MAX_UNSEARCHED_FILTER_COUNT;

  function handleSelect(wheelId: string | null): void {
    setIsOpen(false);
    onSelect(wheelId);
  }

  return (
    <>
      <Touchable
        aria-label={`Filter: ${selectedFilter.label}, ${describeFilter(selectedFilter)}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <FilterSummary filter={selectedFilter} isCompact />
        <Icon name="chevron-down" color={colors.textMuted} />
      </Touchable>
      <BottomSheet
        visible={isOpen}
        title="Filter by wheel"
        scrolls={false}
        onClose={() => setIsOpen(false)}
      >
        <View style={[styles.sheetContent, isSearchable && styles.fixedHeight]}>
          <FilterList filters={filters} selectedFilter={selectedFilter} onSelect={handleSelect} />
        </View>
      </BottomSheet>
    </>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingEnd: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  sheetContent: { flexShrink: 1, paddingHorizontal: spacing.sm },
  // The sheet keeps its size while a search shortens the list.
  fixedHeight: { height: 560 },
}));
