import { z } from "zod";

import type { Device } from "@/device";
import { applyWrites, parseRecord, tryWrite } from "@/services/database";
import { toDayKey } from "@/services/dates";

import { planReminders, type Reminder, type ReminderOptions } from "./plan";

/** Describes this device's notifications, so it is outside the data that a restore replaces. */
const SCHEDULE_KEY = "reminder-schedule";

const scheduleSchema = z.array(
  z.object({
    id: z.string(),
    triggerTime: z.number(),
    day: z.string(),
    observanceIds: z.array(z.string()),
  }),
);
type Schedule = z.infer<typeof scheduleSchema>;

function readSchedule({ storage }: Device): Schedule {
  return parseRecord(scheduleSchema, storage.history.get(SCHEDULE_KEY) ?? "[]") ?? [];
}

/** Stores `schedule`, and cancels every notification that is not in it. */
async function replaceSchedule(device: Device, schedule: Schedule): Promise<void> {
  const json = JSON.stringify(scheduleSchema.parse(schedule));
  if (json !== (device.storage.history.get(SCHEDULE_KEY) ?? "[]")) {
    // The record only prevents a repeat, so full storage does not stop reminders.
    tryWrite(() => applyWrites(device.storage.history, { [SCHEDULE_KEY]: json }));
  }
  for (const id of await device.reminders.getScheduledIds()) {
    if (!schedule.some((entry) => entry.id === id)) await device.reminders.cancelNotification(id);
  }
}

/** Returns the reminders whose time has come and whose day has not passed. */
function listDueReminders(device: Device, now: number): Schedule {
  const today = toDayKey(now);
  return readSchedule(device).filter(({ triggerTime, day }) => triggerTime <= now && day >= today);
}

export function cancelReminders(device: Device): Promise<void> {
  return replaceSchedule(device, []);
}

export async function scheduleReminders(
  device: Device,
  options: ReminderOptions,
): Promise<Reminder[]> {
  const now = device.clock.getTime();
  // A due reminder is neither planned again nor cancelled: Android can deliver it late.
  const dueReminders = listDueReminders(device, now);
  const reminders = planReminders(
    options,
    now,
    dueReminders.flatMap(({ observanceIds }) => observanceIds),
  );
  await replaceSchedule(device, [...dueReminders, ...reminders]);
  // Unchanged reminders are set again, because a force stop or a reboot can lose their alarms.
  for (const reminder of reminders) {
    if (reminder.triggerTime > device.clock.getTime())
      await device.reminders.scheduleNotification(reminder);
  }
  return reminders;
}
