import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { SearchField, Text, useWindowLayout } from '../../components';
import { useDataState } from '../../data';
import { filterByQuery } from '../../domain/search';
import type { Wheel } from '../../domain/wheel';
import { createStylesHook } from '../../theme';
import { StorageBanner } from '../errors';
import { splitIntoRows, useColumnCount } from './grid';
import { useCurrentTime } from './useCurrentTime';
import { useWheelMenu } from './useWheelMenu';
import { WheelCard, type CardLayout } from './WheelCard';
import { sortByLastUse } from './wheelOrder';
import { formatLastSpin } from './wheelSummary';

const SEARCH_MIN_WHEEL_COUNT = 8;
const MIN_CARD_WIDTHS: Record<CardLayout, number> = { row: 300, tile: 240, banner: 240 };
/** From this text size, a phone's card gives its whole width to the text. */
const BANNER_MIN_FONT_SCALE = 1.3;
/** In viewport heights: the visible rows, and one viewport before and after them. */
const WINDOW_SIZE = 3;
const INITIAL_ROW_COUNT = 6;

type WheelRow = (Wheel | null)[];

export function WheelList({ onOpen }: { onOpen(wheelId: string): void }): ReactNode {
  const styles = useStyles();
  const { isTablet } = useWindowLayout();
  const { fontScale } = useWindowDimensions();
  const phoneLayout = fontScale >= BANNER_MIN_FONT_SCALE ? 'banner' : 'row';
  const cardLayout = isTablet ? 'tile' : phoneLayout;
  const columnCount = useColumnCount(MIN_CARD_WIDTHS[cardLayout]);
  const nowMs = useCurrentTime();
  const wheelsById = useDataState(({ wheels }) => wheels);
  const [query, setQuery] = useState('');
  const listRef = useRef<FlatList<WheelRow>>(null);
  useScrollToTop(listRef);

  const wheels = useMemo(() => sortByLastUse(Object.values(wheelsById)), [wheelsById]);
  // FlatList's own numColumns cannot change without a remount, which would reset the search field.
  const rows = useMemo(
    () =>
      splitIntoRows(
        filterByQuery(wheels, query, ({ name }) => name),
        columnCount,
      ),
    [wheels, query, columnCount],
  );

  // A copy is the most recent wheel, so it appears at the top.
  const scrollToTop = useCallback(() => listRef.current?.scrollToOffset({ offset: 0 }), []);
  const openMenu = useWheelMenu(scrollToTop);

  function renderRow({ item: row }: { item: WheelRow }): ReactElement {
    return (
      <View style={styles.row}>
        {row.map((wheel, columnIndex) =>
          wheel ? (
            <WheelCard
              key={wheel.id}
              wheel={wheel}
              lastSpinLabel={formatLastSpin(wheel.lastSpunAt, nowMs)}
              layout={cardLayout}
              onOpen={onOpen}
              onOpenMenu={openMenu}
            />
          ) : (
            <View key={columnIndex} style={styles.emptyCell} />
          ),
        )}
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row[0]?.id ?? ''}
      renderItem={renderRow}
      windowSize={WINDOW_SIZE}
      initialNumToRender={Math.ceil(INITIAL_ROW_COUNT / columnCount)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <StorageBanner />
          {(wheels.length >= SEARCH_MIN_WHEEL_COUNT || query !== '') && (
            <SearchField label="Search wheels" query={query} onChange={setQuery} />
          )}
        </View>
      }
      ListEmptyComponent={
        <View aria-live="polite" style={styles.noMatches}>
          <Text role="heading" variant="heading" centered>
            No wheels match
          </Text>
          <Text tone="muted" centered>
            Check the spelling, or try fewer words.
          </Text>
        </View>
      }
    />
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  header: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md, paddingTop: spacing.md },
  emptyCell: { flex: 1 },
  noMatches: { gap: spacing.xs, paddingVertical: spacing.xxl },
}));
