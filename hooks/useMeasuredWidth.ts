import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** Returns the width of a view, undefined until its first layout, and its `onLayout` handler. */
export function useMeasuredWidth(): [number | undefined, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState<number>();
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers can report a width of 0.
    if (layout.width > 0) {
      setWidth(layout.width);
    }
  }
  return [width, handleLayout];
}
