import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import type { Core } from "@/services/core";
import type { Settings } from "@/services/database";
import { getActiveLocation } from "@/services/locations";

import type { Reminder } from "./plan";
import { cancelReminders, scheduleReminders } from "./schedule";

const RELEVANT_SETTINGS = [
  "remindersOn",
  "reminderTime",
  "mutedReminderTypes",
  "location",
  "locationConfirmedInZone",
  "tradition",
] as const;

export interface RemindersState {
  /** Soonest first; null while reminders are off or not yet scheduled. */
  scheduled: Reminder[] | null;
  /** True from the time a denied permission turns reminders off until it is granted. */
  isPermissionDenied: boolean;
}

/** Keeps the device's notifications in step with the settings, the date and the time zone. */
export interface Reminders {
  store: StoreApi<RemindersState>;
  openSystemSettings(): void;
}

function selectRelevantValues(settings: Settings): unknown[] {
  return RELEVANT_SETTINGS.map((key) => settings[key]);
}

export function createReminders({ device, database, environment, notices }: Core): Reminders {
  const store = createStore<RemindersState>(() => ({ scheduled: null, isPermissionDenied: false }));
  let syncQueue = Promise.resolve();
  let isSyncQueued = false;

  async function syncWhileOff(): Promise<void> {
    store.setState({ scheduled: null });
    await cancelReminders(device);
    if (store.getState().isPermissionDenied && (await device.reminders.hasPermission())) {
      store.setState({ isPermissionDenied: false });
    }
  }

  async function ensurePermission(): Promise<boolean> {
    if (await device.reminders.hasPermission()) return true;
    // The system's prompt needs a visible app; the next foreground change tries again.
    if (!device.system.isForeground()) return false;
    if (await device.reminders.requestPermission()) return true;
    store.setState({ isPermissionDenied: true });
    database.commit({ settings: { remindersOn: false } });
    notices.showInfo("Reminders are off, because notifications are not allowed.");
    return false;
  }

  async function syncWhileOn(): Promise<void> {
    if (!(await ensurePermission())) return;
    const { settings } = database.store.getState();
    const location = getActiveLocation(settings, environment.store.getState().timeZone);
    const scheduled = await scheduleReminders(device, { ...settings, location });
    store.setState({ scheduled, isPermissionDenied: false });
  }

  /** Runs one sync at a time; requests that arrive before it starts share it. */
  function requestSync(): void {
    if (isSyncQueued) return;
    isSyncQueued = true;
    syncQueue = syncQueue
      .then(() => {
        isSyncQueued = false;
        return database.store.getState().settings.remindersOn ? syncWhileOn() : syncWhileOff();
      })
      .catch(notices.reportError);
  }

  database.store.subscribe(({ settings }, previous) => {
    if (!shallow(selectRelevantValues(settings), selectRelevantValues(previous.settings)))
      requestSync();
  });
  environment.store.subscribe(requestSync);
  device.system.onForegroundChange((isForeground) => {
    if (isForeground) requestSync();
  });
  // A headless start, such as a widget tap, does no calendar work.
  if (device.system.isForeground()) requestSync();

  return {
    store,
    openSystemSettings: () =>
      void device.system.openAppSettings().then(requestSync, notices.reportError),
  };
}
