import type { ComponentType, ReactNode } from 'react';

/** The size of a connected display, in layout points. */
export interface ExternalDisplay {
  width: number;
  height: number;
}

export interface DisplayViewProps {
  display: ExternalDisplay;
  children: ReactNode;
}

export interface CastService {
  /** Returns the same object until the display changes, as `useSyncExternalStore` requires. */
  getDisplay(): ExternalDisplay | null;
  /** Calls `listener` after each change of the display. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
  /**
   * Shows `children` on the display, at exactly its size. Mount it at the app root while a display
   * is connected. The children receive no touches.
   */
  DisplayView: ComponentType<DisplayViewProps>;
}
