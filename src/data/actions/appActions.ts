import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../../domain/settings';
import type { ActionContext } from '../actionContext';
import { tryFinishJournal } from './spinActions';

export interface AppActions {
  /** Reads storage, then commits and reveals a draw that was interrupted. Never rejects. */
  loadData(): Promise<void>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
  /** Removes every stored key. Refused while any wheel is locked. */
  clearAllData(): Promise<void>;
}

export function createAppActions(context: ActionContext): AppActions {
  const { data, spin, journal, lockGuard, repositories, wheels, enqueue } = context;

  async function readStorage(): Promise<void> {
    const [storedWheels, operations, settings] = await Promise.all([
      repositories.wheels.readAll(),
      repositories.pendingOperations.readAll(),
      repositories.settings.read(),
    ]);
    data.setState({
      wheels: Object.fromEntries(storedWheels.values.map((wheel) => [wheel.id, wheel])),
      settings: settings.value ?? DEFAULT_SETTINGS,
      loadProblems: {
        isStorageUnavailable: false,
        unreadableWheelCount: storedWheels.unreadableCount,
        unreadableOperationCount: operations.unreadableCount,
        areSettingsUnreadable: settings.status === 'unreadable',
      },
    });

    journal.resume(operations.values);
    await tryFinishJournal(context);
    const interrupted = operations.values.find((operation) => operation.type === 'draw');
    if (interrupted && interrupted.draw.wheelId in data.getState().wheels) {
      spin.setState(
        { status: 'revealed', wheelId: interrupted.draw.wheelId, plan: interrupted.plan },
        true,
      );
    }
  }

  async function loadData(): Promise<void> {
    try {
      await readStorage();
    } catch {
      data.setState(({ loadProblems }) => ({
        loadProblems: { ...loadProblems, isStorageUnavailable: true },
      }));
    }
    data.setState({ isLoaded: true });
  }

  return {
    loadData: () => enqueue(loadData),

    updateSettings: (changes) =>
      context.runChange(async () => {
        const settings = settingsSchema.parse({ ...data.getState().settings, ...changes });
        await repositories.settings.write(settings);
        data.setState({ settings });
      }),

    async clearAllData() {
      context.assertNotSpinning();
      // A pending operation is not finished first: on a full device this is the way to make room.
      await enqueue(() =>
        lockGuard.runAuthorized(wheels.list(), [], async () => {
          journal.discard();
          spin.setState(spin.getInitialState(), true);
          try {
            await repositories.removeAll();
          } finally {
            data.setState(({ historyRevision }) => ({
              historyRevision: historyRevision + 1,
              hasUnfinishedOperation: false,
            }));
            await loadData();
          }
        }),
      );
    },
  };
}
