import type { Page } from 'playwright-core';

import type { AppOptions, DeviceName } from '../support/preview';

/** One state of one screen. Screenshots and the accessibility test both visit every scene. */
export interface Scene {
  name: string;
  /** The default is the five phone and tablet sizes. */
  devices?: DeviceName[];
  /** Theme indexes. The default is one dark and one light theme. */
  themes?: number[];
  /** `theme` is already the default theme in Settings. */
  createOptions?(theme: number): AppOptions;
  /** Brings the app from its launch to the state. */
  prepare?(page: Page): Promise<unknown>;
}
