import { useWindowDimensions } from 'react-native';

interface WindowLayout {
  /** Wider than tall: main content sits beside its controls. */
  isLandscape: boolean;
  /** Both sides are at least 600 pt. */
  isTablet: boolean;
  /** Under 640 pt tall: a small phone, or any phone in landscape. */
  isShort: boolean;
  /** The system text size leaves a row no room for content beside its text. */
  isNarrow: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isLandscape: width > height,
    isTablet: Math.min(width, height) >= 600,
    isShort: height < 640,
    isNarrow: width / fontScale < 280,
  };
}
