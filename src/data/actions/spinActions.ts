import { isEligible } from '../../domain/eligibility';
import { createSpinPlan, type SpinPlan, type SpinStart } from '../../domain/spinPlan';
import { getTimestamp, type ActionContext } from '../actionContext';
import { ActionError } from '../errors';
import type { SpinState } from '../state';

export interface SpinActions {
  /** Makes `wheelId` the wheel on stage, or none if null. A running spin is committed first. */
  setActiveWheel(wheelId: string | null): Promise<void>;
  /** Selects and stores a winner. Does nothing while a spin runs. If it rejects, no spin starts. */
  startSpin(start: SpinStart): Promise<void>;
  /** Commits and reveals the draw. Calling it again, or for an earlier draw, does nothing. */
  finishSpin(drawId: string): Promise<void>;
  /** Closes the reveal and keeps the draw. */
  dismissWinner(): void;
  /** Retries the writes that left `hasUnfinishedOperation` set. */
  retryUnfinishedOperation(): Promise<void>;
}

/** A failure stays visible as `hasUnfinishedOperation`, and the stored record keeps the result. */
export async function tryFinishJournal({ journal }: ActionContext): Promise<void> {
  await journal.finish().catch((error: unknown) => {
    if (!(error instanceof ActionError)) throw error;
  });
}

export function createSpinActions(context: ActionContext): SpinActions {
  const { spin, crypto, journal, repositories, wheels } = context;

  async function storePendingDraw(wheelId: string, start: SpinStart): Promise<SpinPlan> {
    await journal.finish();
    const wheel = wheels.get(wheelId);
    if (!wheel.options.some(isEligible)) {
      throw new ActionError('poolEmpty', `Wheel ${wheelId} has no eligible option`);
    }
    const plan = createSpinPlan(wheel, start, crypto.createId(), crypto.random);
    await journal.begin({
      type: 'draw',
      id: plan.drawId,
      plan,
      position: await repositories.history.findNextPosition(),
      draw: {
        id: plan.drawId,
        wheelId,
        wheelName: wheel.name,
        optionId: plan.winner.optionId,
        optionName: plan.winner.name,
        at: getTimestamp(),
        mode: wheel.oddsMode,
        probability: plan.probability,
        returnedAt: null,
      },
    });
    return plan;
  }

  /** Applies `next` unless another transition has replaced `expected` in the meantime. */
  function compareAndSetState(expected: SpinState, next: SpinState): void {
    if (spin.getState() === expected) spin.setState(next, true);
  }

  return {
    async setActiveWheel(wheelId) {
      if (spin.getState().wheelId === wheelId) return;
      spin.setState({ status: 'idle', wheelId, plan: null }, true);
      await context.enqueue(async () => {
        await tryFinishJournal(context);
        // Loads the history catalog now, so that the first spin starts without that delay.
        await repositories.history.findNextPosition().catch(() => undefined);
      });
    },

    async startSpin(start) {
      const { status, wheelId } = spin.getState();
      if (status === 'spinning' || wheelId === null) return;
      const requested: SpinState = { status: 'spinning', wheelId, plan: null };
      spin.setState(requested, true);
      try {
        const plan = await context.enqueue(() => storePendingDraw(wheelId, start));
        compareAndSetState(requested, { status: 'spinning', wheelId, plan });
      } catch (error) {
        compareAndSetState(requested, { status: 'idle', wheelId, plan: null });
        throw error;
      }
    },

    async finishSpin(drawId) {
      const state = spin.getState();
      if (state.status !== 'spinning' || state.plan?.drawId !== drawId) return;
      await context.enqueue(() => tryFinishJournal(context));
      compareAndSetState(state, { status: 'revealed', wheelId: state.wheelId, plan: state.plan });
    },

    dismissWinner() {
      const { status, wheelId } = spin.getState();
      if (status === 'revealed') spin.setState({ status: 'idle', wheelId, plan: null }, true);
    },

    retryUnfinishedOperation: () => context.runChange(async () => undefined),
  };
}
