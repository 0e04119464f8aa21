import { createActionContext, type DataServices } from './actionContext';
import { createAppActions, type AppActions } from './actions/appActions';
import { createHistoryActions, type HistoryActions } from './actions/historyActions';
import { createLockActions, type LockActions } from './actions/lockActions';
import { createPoolActions, type PoolActions } from './actions/poolActions';
import { createSpinActions, type SpinActions } from './actions/spinActions';
import { createWheelActions, type WheelActions } from './actions/wheelActions';
import type { StateStores } from './state';

/** Every way to change stored data. A refusal or failure rejects with an `ActionError`. */
export type Actions = AppActions &
  HistoryActions &
  LockActions &
  PoolActions &
  SpinActions &
  WheelActions;

export interface Stores extends StateStores {
  actions: Actions;
}

export function createStores(services: DataServices): Stores {
  const context = createActionContext(services);
  return {
    data: context.data,
    spin: context.spin,
    actions: {
      ...createAppActions(context),
      ...createHistoryActions(context),
      ...createLockActions(context),
      ...createPoolActions(context),
      ...createSpinActions(context),
      ...createWheelActions(context),
    },
  };
}
