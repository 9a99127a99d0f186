import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { useDevice } from "@/context/DeviceContext";

/** Returns whether this screen is focused and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const { lifecycle } = useDevice();
  const [isInForeground, setIsInForeground] = useState(true);
  useEffect(() => lifecycle.subscribe(setIsInForeground), [lifecycle]);
  return useIsFocused() && isInForeground;
}
