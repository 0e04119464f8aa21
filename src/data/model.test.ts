import fc from 'fast-check';

import { createDraws, createWheel } from '../../test/factories';
import { createMemoryStorage } from '../../test/memoryStorage';
import { createSeededRandom } from '../../test/random';
import { createStorageEntries, readStoredDraws } from '../../test/storedData';
import { launchStores } from '../../test/stores';

// Random sequences of actions, write failures and restarts run against the stores and against a
// plain model. An operation of several keys counts from the moment that its record is stored.

const PIN = '1234';
const CONTENT = createWheel({ options: [{ name: 'A', maxWins: 2 }, 'B', 'C'] });
/** Close to a page boundary, so that many sequences cross it. */
const EARLIER_DRAWS = createDraws(497, ['deleted-wheel']);

function describeWheel({ name, locked, removeWinners, options }) {
  return {
    name,
    locked,
    removeWinners,
    wins: options.map(({ winCount, removed }) => ({ winCount, removed })),
  };
}

function createWheelModel(name) {
  return { ...describeWheel(CONTENT), name };
}

/** Runs `action`, and returns whether it took effect now or was stored to take effect later. */
async function attempt(app, action, recordType = undefined) {
  const earlierKeys = new Set(app.storage.values.keys());
  try {
    await action();
    return true;
  } catch (error) {
    if (error.name !== 'ActionError') throw error;
    return [...app.storage.values].some(
      ([key, text]) =>
        !earlierKeys.has(key) &&
        key.startsWith('spinlight/pending/') &&
        JSON.parse(text).data.type === recordType,
    );
  }
}

/** Runs a protected action, with the PIN or without, and checks that the lock refuses the latter. */
async function attemptProtected(
  { app, wheelId, wheel, entersPin },
  action,
  recordType = undefined,
) {
  const tookEffect = await attempt(
    app,
    async () => action(entersPin ? (await app.actions.verifyPin(wheelId, PIN)).grant : undefined),
    recordType,
  );
  if (wheel.locked && !entersPin) expect(tookEffect).toBe(false);
  return tookEffect;
}

const COMMANDS = {
  async startSpin({ app, model, wheelId, wheel }) {
    await app.actions.setActiveWheel(wheelId);
    const earlierPlan = app.spin.getState().plan;
    await attempt(app, () => app.actions.startSpin({ angle: 0, velocity: 0 }));
    const { plan } = app.spin.getState();
    if (!plan || plan === earlierPlan) return;
    const winnerIndex = 'ABC'.indexOf(plan.winner.name);
    const winner = wheel.wins[winnerIndex];
    expect(winner.removed || (winnerIndex === 0 && winner.winCount >= 2)).toBe(false);
    wheel.wins[winnerIndex] = { winCount: winner.winCount + 1, removed: wheel.removeWinners };
    model.lastWins.set(wheelId, { drawId: plan.drawId, winnerIndex });
    model.draws.push({ id: plan.drawId, wheelId, isReturned: false });
  },

  /** The end of the animation, the watchdog and a return from the background all do this. */
  async finishSpin({ app }) {
    await app.actions.finishSpin(app.spin.getState().plan?.drawId ?? 'none');
  },

  async spin(step) {
    await COMMANDS.startSpin(step);
    await COMMANDS.finishSpin(step);
  },

  async edit(step) {
    const { app, wheelId, wheel } = step;
    const changes = { name: `${wheel.name.slice(-20)}+`, removeWinners: !wheel.removeWinners };
    const save = (grant) =>
      app.actions.saveWheel(wheelId, { ...app.getWheel(wheelId), ...changes }, grant);
    if (await attemptProtected(step, save)) Object.assign(wheel, changes);
  },

  async toggleLock(step) {
    const { app, wheelId, wheel } = step;
    const toggle = (grant) =>
      wheel.locked ? app.actions.unlockWheel(wheelId, grant) : app.actions.lockWheel(wheelId, PIN);
    if (await attemptProtected(step, toggle)) wheel.locked = !wheel.locked;
  },

  async reset(step) {
    const { app, model, wheelId, wheel } = step;
    if (!(await attemptProtected(step, (grant) => app.actions.resetPool(wheelId, grant)))) return;
    wheel.wins = createWheelModel('').wins;
    model.lastWins.delete(wheelId);
  },

  async putBack(step) {
    const { app, model, wheelId, wheel } = step;
    const lastWin = model.lastWins.get(wheelId);
    if (!lastWin) return;
    if (
      !(await attemptProtected(
        step,
        (grant) => app.actions.putBackWin(wheelId, lastWin.drawId, grant),
        'putBack',
      ))
    )
      return;
    wheel.wins[lastWin.winnerIndex] = {
      winCount: wheel.wins[lastWin.winnerIndex].winCount - 1,
      removed: false,
    };
    model.draws = model.draws.map((draw) =>
      draw.id === lastWin.drawId ? { ...draw, isReturned: true } : draw,
    );
    model.lastWins.delete(wheelId);
  },

  async clearHistory(step) {
    const { app, model, wheelId } = step;
    if (!model.draws.some((draw) => draw.wheelId === wheelId)) return;
    if (
      await attemptProtected(
        step,
        (grant) => app.actions.clearHistory(wheelId, [grant]),
        'clearHistory',
      )
    ) {
      model.draws = model.draws.filter((draw) => draw.wheelId !== wheelId);
    }
  },

  async import({ app, model }) {
    const name = `Import ${model.importCount++}`;
    await attempt(app, async () => {
      const { id } = await app.actions.importWheel({ ...CONTENT, name });
      model.wheels.set(id, createWheelModel(name));
    });
  },

  async delete(step) {
    const { app, model, wheelId } = step;
    if (model.wheels.size === 1) return;
    if (await attemptProtected(step, (grant) => app.actions.deleteWheel(wheelId, grant)))
      model.wheels.delete(wheelId);
  },

  async restart({ app }) {
    Object.assign(app, await launchStores({ storage: app.storage, random: app.random }));
  },
};

const stepArbitrary = fc.record({
  command: fc.constantFrom(...Object.keys(COMMANDS), 'spin', 'spin', 'spin'),
  wheelNumber: fc.nat(3),
  entersPin: fc.boolean(),
  /** From this write on, the step's writes fail. */
  failingWriteIndex: fc.option(fc.nat(4), { freq: 2, nil: Infinity }),
});

async function runSteps(steps, seed) {
  const storage = createMemoryStorage(
    createStorageEntries({ wheels: [CONTENT], draws: EARLIER_DRAWS }),
  );
  const app = await launchStores({ storage, random: createSeededRandom(seed) });
  const model = {
    wheels: new Map([[CONTENT.id, createWheelModel(CONTENT.name)]]),
    lastWins: new Map(),
    draws: [],
    importCount: 0,
  };

  for (const { command, wheelNumber, entersPin, failingWriteIndex } of steps) {
    let writeCount = 0;
    storage.beforeWrite = () => {
      if (writeCount++ >= failingWriteIndex) throw new Error('Injected write failure');
    };
    const [wheelId, wheel] = [...model.wheels][wheelNumber % model.wheels.size];
    await COMMANDS[command]({ app, model, wheelId, wheel, entersPin });
  }
  storage.beforeWrite = () => {};
  return { model, app: await launchStores({ storage }) };
}

describe('any sequence of actions, failed writes and restarts', () => {
  it('leaves the wheels, wins and history of the model', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
        fc.nat(),
        async (steps, seed) => {
          const { model, app } = await runSteps(steps, seed);

          const wheels = Object.values(app.data.getState().wheels).map((wheel) => [
            wheel.id,
            describeWheel(wheel),
          ]);
          const draws = readStoredDraws(app.storage.values).map(({ id, wheelId, returnedAt }) => ({
            id,
            wheelId,
            isReturned: returnedAt !== null,
          }));
          const earlierDraws = EARLIER_DRAWS.map(({ id, wheelId }) => ({
            id,
            wheelId,
            isReturned: false,
          }));
          expect({ wheels: new Map(wheels), draws }).toEqual({
            wheels: model.wheels,
            draws: [...earlierDraws, ...model.draws],
          });
        },
      ),
      { numRuns: 200 },
    );
  });
});
