import type { Wheel } from '../domain/wheel';
import { ActionError } from './errors';
import type { Repositories } from './repositories';
import type { StateStores } from './state';

/** Keeps the wheels in memory equal to those in storage. */
export interface WheelAccess {
  /** Throws `wheelMissing` for an unknown id. */
  get(wheelId: string): Wheel;
  list(): Wheel[];
  write(wheel: Wheel): Promise<void>;
  remove(wheelId: string): Promise<void>;
}

export function createWheelAccess({ data }: StateStores, repositories: Repositories): WheelAccess {
  return {
    get(wheelId) {
      const wheel = data.getState().wheels[wheelId];
      if (!wheel) throw new ActionError('wheelMissing', `No wheel has id ${wheelId}`);
      return wheel;
    },

    list: () => Object.values(data.getState().wheels),

    async write(wheel) {
      await repositories.wheels.write(wheel);
      data.setState(({ wheels }) => ({ wheels: { ...wheels, [wheel.id]: wheel } }));
    },

    async remove(wheelId) {
      await repositories.wheels.remove(wheelId);
      const wheels = { ...data.getState().wheels };
      delete wheels[wheelId];
      data.setState({ wheels });
    },
  };
}
