import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 340;

/** Returns whether a line holds little text: the phone is small, or the system text is large. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
