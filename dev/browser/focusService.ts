import type { FocusService } from '../../src/services/FocusService';

/** A browser gives a page no control over a screen reader's focus. */
export const browserFocusService: FocusService = { moveFocus: () => undefined };
