import { type RefObject, useEffect, useRef } from "react";
import {
  Keyboard,
  type ScrollView,
  type ScrollViewProps,
  TextInput,
  type View,
} from "react-native";

import { SPACING } from "@/constants/theme";

type ScrollProps = ScrollViewProps & { ref: RefObject<ScrollView | null> };

/**
 * Returns the props that scroll a `ScrollView` to its focused input once the keyboard has opened.
 * iOS does not do so for a multiline input. `contentRef` is a view at the top of the content.
 */
export function useFocusedInputScroll(contentRef: RefObject<View | null>): ScrollProps {
  const ref = useRef<ScrollView>(null);
  const viewport = useRef({ top: 0, height: 0 });

  useEffect(() => {
    function revealInput(_left: number, top: number, _width: number, height: number): void {
      const minOffset = top + height + SPACING.lg - viewport.current.height;
      if (minOffset > viewport.current.top) {
        ref.current?.scrollTo({ y: minOffset, animated: false });
      }
    }

    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      // The measurement fails, without effect, for an input outside this content.
      if (contentRef.current) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, revealInput);
      }
    });
    return () => subscription.remove();
  }, [contentRef]);

  return {
    ref,
    scrollEventThrottle: 100,
    onLayout: ({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height),
    onScroll: ({ nativeEvent }) => (viewport.current.top = nativeEvent.contentOffset.y),
  };
}
