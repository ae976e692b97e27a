import { useWindowDimensions } from 'react-native';

const MIN_WIDE_LAYOUT_WIDTH = 350;
const MIN_REGULAR_TEXT_WIDTH = 270;

/** True on a small phone or with enlarged text, where side-by-side content must stack. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDE_LAYOUT_WIDTH;
}

/** True when enlarged text needs the width that decorative icons take. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_TEXT_WIDTH;
}
