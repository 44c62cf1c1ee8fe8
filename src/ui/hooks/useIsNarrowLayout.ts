import { useWindowDimensions } from 'react-native';

/** The window's width, in points of unscaled text, below which side-by-side labels do not fit. */
const MIN_REGULAR_WIDTH = 280;

/** True when large text leaves too little width for a row, so that it should stack or wrap. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
