import { useEffect, useState } from "react";

import { useDevice } from "@/context/DeviceContext";
import { useAccount } from "@/context/SessionContext";
import { readSchoolClock, type SchoolClock } from "@/utils/schoolTime";

const TICK_INTERVAL_MS = 30_000;

/** Returns the current day and time at the school, and renders again as they advance. */
export function useSchoolClock(): SchoolClock {
  const { lifecycle } = useDevice();
  const { timeZone } = useAccount().user;
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const updateNow = (): void => setNow(new Date());
    const timer = setInterval(updateNow, TICK_INTERVAL_MS);
    const unsubscribe = lifecycle.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [lifecycle]);
  return readSchoolClock(now, timeZone);
}
