import type { CastService, ExternalDisplay } from '../../src/services/CastService';
import { SimulatedDisplayView } from './SimulatedDisplayView';

/** A 1080p TV on an Android phone with a pixel density of 3. */
const DEFAULT_DISPLAY: ExternalDisplay = { width: 640, height: 360 };

export interface FakeCastService extends CastService {
  connect(display?: ExternalDisplay): void;
  disconnect(): void;
}

export function createFakeCastService(): FakeCastService {
  const listeners = new Set<() => void>();
  let currentDisplay: ExternalDisplay | null = null;

  function setDisplay(display: ExternalDisplay | null): void {
    currentDisplay = display;
    listeners.forEach((listener) => listener());
  }

  return {
    getDisplay: () => currentDisplay,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    DisplayView: SimulatedDisplayView,
    connect: (display = DEFAULT_DISPLAY) => setDisplay(display),
    disconnect: () => setDisplay(null),
  };
}
