import { useKeyEventListener } from "expo-key-event";

import type { HardwareKeyListenerProps } from "./types";

export default function HardwareKeyListener({ onKeyPress }: HardwareKeyListenerProps): null {
  useKeyEventListener(
    (event) =>
      onKeyPress({
        code: event.key,
        character: event.character ?? "",
        hasShift: Boolean(event.shiftKey),
        hasCommand: Boolean(event.ctrlKey) || Boolean(event.metaKey),
      }),
    { captureModifiers: true, preventReload: true },
  );
  return null;
}
