import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import type { Device } from "@/device";
import type { Locale } from "@/device/system";
import { getMsUntilMidnight, overrideUtcOffsets, toDayKey, type DayKey } from "@/services/dates";
import { findSchedule, getUtcOffsetMinutes } from "@/services/locations";

/** Neither platform tells JavaScript about a changed clock or time zone, so both are polled. */
const POLL_INTERVAL_MS = 60_000;

export interface EnvironmentState extends Locale {
  today: DayKey;
}

export interface Environment {
  /** The device's date and locale. Notifies only when a value changes. */
  store: StoreApi<EnvironmentState>;
  /** Reads the date and the time zone now, for callers that run while timers are suspended. */
  refreshToday(): DayKey;
}

export function createEnvironment({
  clock,
  system,
}: Pick<Device, "clock" | "system">): Environment {
  let isDateZoneStale = false;

  function readState(): EnvironmentState {
    const locale = system.getLocale();
    // `Date` also caches daylight saving from the other zone, so a return does not repair it.
    isDateZoneStale ||=
      system.fixedDateTimeZone !== null && system.fixedDateTimeZone !== locale.timeZone;
    const schedule = isDateZoneStale ? findSchedule(locale.timeZone) : undefined;
    overrideUtcOffsets(schedule ? (instant) => getUtcOffsetMinutes(schedule, instant) : null);
    return { ...locale, today: toDayKey(clock.getTime()) };
  }

  const store = createStore(readState);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refreshToday(): DayKey {
    const state = readState();
    if (!shallow(state, store.getState())) store.setState(state);

    clearTimeout(timer);
    timer = setTimeout(
      refreshToday,
      Math.min(getMsUntilMidnight(clock.getTime()), POLL_INTERVAL_MS),
    );
    return state.today;
  }

  system.onForegroundChange(refreshToday);
  refreshToday();
  return { store, refreshToday };
}
