import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useId } from "react";

import { useDevice } from "@/context/DeviceContext";

/** Keeps the display on while the calling screen is in view. */
export function useScreenAwake(): void {
  const { keepScreenAwake } = useDevice();
  const tag = useId();
  useFocusEffect(useCallback(() => keepScreenAwake(tag), [keepScreenAwake, tag]));
}
