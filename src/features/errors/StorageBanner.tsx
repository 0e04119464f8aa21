import { useState, type ReactNode } from 'react';

import { Banner } from '../../components';
import { useActions, useDataState, type LoadProblems } from '../../data';
import { formatCount } from '../../domain/text';
import { useRunAction } from './useRunAction';

function listUnreadableData(problems: LoadProblems): string[] {
  return [
    problems.isStorageUnavailable && 'your saved data',
    problems.unreadableWheelCount > 0 && formatCount(problems.unreadableWheelCount, 'wheel'),
    problems.unreadableOperationCount > 0 &&
      formatCount(problems.unreadableOperationCount, 'unfinished change'),
    problems.areSettingsUnreadable && 'your settings',
  ].filter((description) => description !== false);
}

/** Says what storage could not load or finish writing. Renders nothing when all is well. */
export function StorageBanner(): ReactNode {
  const actions = useActions();
  const runAction = useRunAction();
  const hasUnfinishedOperation = useDataState((state) => state.hasUnfinishedOperation);
  const unreadableData = listUnreadableData(useDataState((state) => state.loadProblems));
  const [isDismissed, setIsDismissed] = useState(false);

  if (hasUnfinishedOperation) {
    return (
      <Banner
        tone="danger"
        icon="content-save-alert"
        title="Your last change isn't fully saved"
        message="It is kept safe. Free up some storage, then retry."
        action={{ label: 'Retry', onPress: () => void runAction(actions.retryUnfinishedOperation) }}
      />
    );
  }
  if (unreadableData.length === 0 || isDismissed) return null;
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      title={`Couldn't load ${unreadableData.join(' and ')}`}
      message="Nothing was deleted. Spinlight tries again each time it starts."
      action={{ label: 'Dismiss', onPress: () => setIsDismissed(true) }}
    />
  );
}
