import type { ReminderNotification } from "@/device/reminders";
import {
  countDaysBetween,
  formatLongDate,
  getWeekday,
  WEEKDAY_NAMES,
  type DayKey,
} from "@/services/dates";
import type { Observance } from "@/services/panchanga";

/** `observances` are in date order and then precedence, and `reminderDay` is the day of delivery. */
export function composeMessage(
  observances: Observance[],
  reminderDay: DayKey,
  locationName: string,
): Pick<ReminderNotification, "title" | "body"> {
  const [{ name, observedDate, suggestion }, ...others] = observances;
  const isTomorrow = countDaysBetween(reminderDay, observedDate) === 1;
  const otherNames = others.map((other) =>
    other.observedDate === observedDate
      ? other.name
      : `${other.name} on ${WEEKDAY_NAMES[getWeekday(other.observedDate)]}`,
  );
  // The body gives the date, because a notification can be read a day after it arrives.
  const sentences = [
    `${formatLongDate(observedDate, reminderDay)} in ${locationName}.`,
    suggestion,
  ];
  if (others.length > 0) sentences.push(`Also: ${otherNames.join(", ")}.`);
  return {
    title: `${isTomorrow ? "Tomorrow" : WEEKDAY_NAMES[getWeekday(observedDate)]}: ${name}`,
    body: sentences.join(" "),
  };
}
