import { useEffect, useState } from "react";

import { useDevice } from "@/context/DeviceContext";
import type { MicrophonePermission } from "@/services/device/audio/types";

import { useIsScreenActive } from "../useIsScreenActive";

interface PermissionState {
  /** Undefined until it has been read. */
  readonly permission: MicrophonePermission | undefined;
  readonly requestPermission: () => void;
}

/** Reads the permission again whenever the user returns, for example from the phone's settings. */
export function useMicrophonePermission(): PermissionState {
  const { microphone } = useDevice();
  const isActive = useIsScreenActive();
  const [permission, setPermission] = useState<MicrophonePermission>();

  useEffect(() => {
    if (isActive) {
      void microphone.getPermission().then((current) => {
        // After a permanent refusal Android reports "undetermined" again.
        setPermission((previous) => (current === "undetermined" ? (previous ?? current) : current));
      });
    }
  }, [microphone, isActive]);

  return {
    permission,
    requestPermission: () => void microphone.requestPermission().then(setPermission),
  };
}
