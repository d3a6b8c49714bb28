import { useEffect, useState } from "react";

import { useServices } from "./useServices";

/** Returns the wall-clock time, refreshed every `intervalMs` and on return to the foreground. */
export function useCurrentTime(intervalMs: number): number {
  const { clock, system } = useServices().device;
  const [time, setTime] = useState(clock.getTime);
  useEffect(() => {
    const refreshTime = (): void => setTime(clock.getTime());
    const timer = setInterval(refreshTime, intervalMs);
    const unsubscribe = system.onForegroundChange(refreshTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, system, intervalMs]);
  return time;
}
