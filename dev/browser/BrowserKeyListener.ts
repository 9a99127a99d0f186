import type { HardwareKeyListenerProps } from "@/services/device/types";
import { useEffect } from "react";

/** Takes each handled key before the page does, as the phone's listener takes the focus. */
export default function BrowserKeyListener({ onKeyPress }: HardwareKeyListenerProps): null {
  useEffect(() => {
    function handleKeyDown(event: KeyboardEvent): void {
      const { code, key: character, shiftKey: hasShift } = event;
      if (onKeyPress({ code, character, hasShift, hasCommand: event.ctrlKey || event.metaKey })) {
        event.preventDefault();
        event.stopPropagation();
      }
    }
    window.addEventListener("keydown", handleKeyDown, { capture: true });
    return () => window.removeEventListener("keydown", handleKeyDown, { capture: true });
  }, [onKeyPress]);
  return null;
}
