import { useCallback, useRef, type RefObject } from 'react';
import { Platform, type View } from 'react-native';

import type { ShareAnchor } from '../services/ShareSheetService';

interface ShareAnchorSource {
  /** Attach to the control that opens the share sheet. A plain View needs `collapsable={false}`. */
  ref: RefObject<View | null>;
  /** Resolves to the control's frame on an iPad, the only device whose share sheet is a popover. */
  measureAnchor(): Promise<ShareAnchor | undefined>;
}

export function useShareAnchor(): ShareAnchorSource {
  const ref = useRef<View>(null);
  const measureAnchor = useCallback(async () => {
    const view = ref.current;
    if (!view || Platform.OS !== 'ios' || !Platform.isPad) return undefined;
    return new Promise<ShareAnchor>((resolve) =>
      view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height })),
    );
  }, []);
  return { ref, measureAnchor };
}
