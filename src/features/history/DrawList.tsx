import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import { getDayBoundaries } from '../../domain/historyDays';
import { createStylesHook } from '../../theme';
import { DrawRow } from './DrawRow';
import type { HistoryFeedState } from './historyFeed';
import { LoadingIndicator } from './LoadingIndicator';
import { useDrawFormatter } from './useDrawFormatter';

interface DrawListProps {
  state: HistoryFeedState;
  bottomInset: number;
  onEndReached(): void;
}

export function DrawList({ state, bottomInset, onEndReached }: DrawListProps): ReactNode {
  const { draws, wheels, nextCursor, todayMs } = state;
  const styles = useStyles();
  const formatter = useDrawFormatter();
  return (
    <FlatList
      testID="draw-list"
      tabIndex={0}
      data={draws}
      initialNumToRender={16}
      windowSize={9}
      renderItem={({ item: draw, index }) => (
        <DrawRow
          {...getDayBoundaries(draws, index)}
          draw={draw}
          option={wheels[draw.wheelId]?.options.find(({ id }) => id === draw.optionId)}
          formatter={formatter}
          todayMs={todayMs}
        />
      )}
      onEndReached={onEndReached}
      ListFooterComponent={
        nextCursor === null ? null : <LoadingIndicator label="Loading older draws" />
      }
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
    />
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
}));
