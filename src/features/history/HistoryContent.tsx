import type { ReactNode } from 'react';

import { Button, EmptyState } from '../../components';
import { DrawList } from './DrawList';
import type { HistoryFeed, HistoryFeedState } from './historyFeed';
import { LoadingIndicator } from './LoadingIndicator';

interface HistoryContentProps {
  state: HistoryFeedState;
  feed: HistoryFeed;
  bottomInset: number;
  onSpin(): void;
}

/** The draws, or the state that explains why none are shown. */
export function HistoryContent({
  state,
  feed,
  bottomInset,
  onSpin,
}: HistoryContentProps): ReactNode {
  const { status, filter, filters, draws, unreadablePageCount, historyRevision } = state;

  if (status === 'loading') {
    return <LoadingIndicator label="Loading history" />;
  }
  if (status === 'failed' || (draws.length === 0 && unreadablePageCount > 0)) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Couldn't read the history"
        message="What couldn't be read has not been deleted, and new spins are still recorded."
      >
        <Button label="Try again" onPress={() => void feed.reload()} />
      </EmptyState>
    );
  }
  if (draws.length > 0) {
    return (
      <DrawList
        // Another filter or a changed history starts at the newest draw.
        key={`${filter.wheelId}/${historyRevision}`}
        state={state}
        bottomInset={bottomInset}
        onEndReached={() => void feed.loadNextBatch()}
      />
    );
  }
  if (filters.some(({ drawCount }) => drawCount > 0)) {
    return (
      <EmptyState
        icon="filter-variant"
        title="No spins on this wheel"
        message={`The winners of “${filter.label}” will appear here.`}
      >
        <Button label="Show all wheels" onPress={() => void feed.selectWheel(null)} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="history" title="No spins yet" message="Every winner will be listed here.">
      <Button variant="primary" label="Spin a wheel" onPress={onSpin} />
    </EmptyState>
  );
}
