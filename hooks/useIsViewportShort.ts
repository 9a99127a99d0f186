import { useEffect, useState } from "react";
import { Keyboard } from "react-native";

/** An app bar, a tool bar, a multiline field and an action bar, in points. */
const MIN_VIEWPORT_HEIGHT = 400;

/** Returns whether the open keyboard leaves too little height for a field and the bars around it. */
export function useIsViewportShort(): boolean {
  const [isShort, setIsShort] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener("keyboardDidShow", ({ endCoordinates }) =>
        setIsShort(endCoordinates.screenY < MIN_VIEWPORT_HEIGHT),
      ),
      Keyboard.addListener("keyboardDidHide", () => setIsShort(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isShort;
}
