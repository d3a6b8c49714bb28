import type { ReminderNotification } from "@/device/reminders";
import type { Settings } from "@/services/database";
import { shiftDay, toDayKey, toInstant, type DayKey } from "@/services/dates";
import { getLocationName } from "@/services/locations";
import { createAlmanac, type Almanac, type Observance } from "@/services/panchanga";

import { composeMessage } from "./message";

export const PLANNED_DAY_COUNT = 60;
/** Notifee's documented limit on Android; iOS keeps 64. */
const MAX_REMINDER_COUNT = 50;

export interface Reminder extends ReminderNotification {
  observanceIds: string[];
  observanceNames: string[];
}

export type ReminderOptions = Pick<
  Settings,
  "location" | "tradition" | "reminderTime" | "mutedReminderTypes"
>;

/** Returns the sunrise of the observed day, or the start of an eclipse that precedes it. */
function getDeadline(almanac: Almanac, { type, observedDate, startUtc }: Observance): number {
  const sunrise = almanac.getDayDetails(observedDate)?.sunrise ?? Infinity;
  return type === "Eclipse" ? Math.min(sunrise, Date.parse(startUtc)) : sunrise;
}

function selectReminderDay(almanac: Almanac, observance: Observance, reminderTime: string): DayKey {
  const previousDay = shiftDay(observance.observedDate, -1);
  // At a location far east of the device, the day starts before the device's evening.
  const isTooLate = toInstant(previousDay, reminderTime) >= getDeadline(almanac, observance);
  return isTooLate ? shiftDay(previousDay, -1) : previousDay;
}

/** Returns at most one reminder a day, soonest first, each later than `now`. */
export function planReminders(
  options: ReminderOptions,
  now: number,
  announcedIds: string[] = [],
): Reminder[] {
  const { location, tradition, reminderTime, mutedReminderTypes } = options;
  const almanac = createAlmanac(location, tradition);
  const today = toDayKey(now);

  const observancesByDay: Record<DayKey, Observance[]> = {};
  for (const observance of almanac.listObservances(
    shiftDay(today, 1),
    shiftDay(today, PLANNED_DAY_COUNT),
  )) {
    if (mutedReminderTypes.includes(observance.type) || announcedIds.includes(observance.id))
      continue;
    (observancesByDay[selectReminderDay(almanac, observance, reminderTime)] ??= []).push(
      observance,
    );
  }

  return Object.entries(observancesByDay)
    .map(([reminderDay, observances]) => ({
      id: `reminder-${reminderDay}`,
      triggerTime: toInstant(reminderDay, reminderTime),
      day: observances[0].observedDate,
      observanceIds: observances.map(({ id }) => id),
      observanceNames: observances.map(({ name }) => name),
      ...composeMessage(observances, reminderDay, getLocationName(location)),
    }))
    .filter(({ triggerTime }) => triggerTime > now)
    .sort((first, second) => first.triggerTime - second.triggerTime)
    .slice(0, MAX_REMINDER_COUNT);
}
