import { useWindowDimensions } from "react-native";

const SHORT_WINDOW_HEIGHT = 700;
const TABLET_MIN_SIDE = 700;

interface RunnerLayout {
  /** The input panel is beside the score instead of under it. */
  readonly isSideBySide: boolean;
  readonly isShort: boolean;
  /** Both in points. */
  readonly staffSpace: number;
  readonly pianoHeight: number;
}

export function useRunnerLayout(): RunnerLayout {
  const { width, height } = useWindowDimensions();
  if (height < SHORT_WINDOW_HEIGHT) {
    return { isSideBySide: width > height, isShort: true, staffSpace: 7, pianoHeight: 96 };
  }
  const sizes =
    width >= TABLET_MIN_SIDE
      ? { staffSpace: 15, pianoHeight: 160 }
      : { staffSpace: 9, pianoHeight: 120 };
  return { isSideBySide: false, isShort: false, ...sizes };
}
