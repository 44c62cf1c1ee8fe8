import { useWindowDimensions } from 'react-native';

/** Below this width, two labelled controls do not fit side by side. */
const DEFAULT_MIN_WIDTH = 280;

/** True when the window, measured in points of unscaled text, is narrower than `minWidth`. */
export function useIsNarrowLayout(minWidth = DEFAULT_MIN_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
