import { useWindowDimensions } from 'react-native';

/** A small phone, or large text on any: a card then gives up ornament to keep names and figures whole. */
export function useNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 360;
}
