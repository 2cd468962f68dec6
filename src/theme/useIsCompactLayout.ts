import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 280;

/** True when large text leaves too little width for side-by-side content. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
