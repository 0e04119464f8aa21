import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface LayoutSize {
  width: number;
  height: number;
}

interface LayoutSizeResult {
  /** Null until the view has an area. A view that is hidden later keeps its last size. */
  size: LayoutSize | null;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useLayoutSize(): LayoutSizeResult {
  const [size, setSize] = useState<LayoutSize | null>(null);
  function onLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width >= 1 && height >= 1) setSize({ width, height });
  }
  return { size, onLayout };
}
