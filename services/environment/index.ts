import { addDays } from "date-fns/addDays";
import { startOfDay } from "date-fns/startOfDay";
import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import type { Device } from "@/device";
import type { Locale } from "@/device/system";
import { toDayKey, type DayKey } from "@/services/dates";

/** Neither platform tells JavaScript about a changed clock or time zone, so both are polled. */
const POLL_INTERVAL_MS = 60_000;

export interface EnvironmentState extends Locale {
  today: DayKey;
}

export interface Environment {
  /** The device's date and locale. Notifies only when a value changes. */
  store: StoreApi<EnvironmentState>;
  /** Reads the date now, for callers that run while timers are suspended. */
  refreshToday(): DayKey;
}

export function createEnvironment({
  clock,
  system,
}: Pick<Device, "clock" | "system">): Environment {
  const readState = (): EnvironmentState => ({
    ...system.getLocale(),
    today: toDayKey(clock.getTime()),
  });
  const store = createStore(readState);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refreshState(): void {
    const state = readState();
    if (!shallow(state, store.getState())) store.setState(state);

    const now = clock.getTime();
    const untilMidnightMs = startOfDay(addDays(now, 1)).getTime() - now;
    clearTimeout(timer);
    timer = setTimeout(refreshState, Math.min(untilMidnightMs, POLL_INTERVAL_MS));
  }

  function refreshToday(): DayKey {
    if (toDayKey(clock.getTime()) !== store.getState().today) refreshState();
    return store.getState().today;
  }

  system.onForegroundChange(refreshState);
  refreshState();
  return { store, refreshToday };
}
