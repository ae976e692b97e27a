import { useWindowDimensions } from 'react-native';

const MIN_WIDE_LAYOUT_WIDTH = 350;

/** True on a small phone or with enlarged text, where side-by-side content must stack. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDE_LAYOUT_WIDTH;
}
