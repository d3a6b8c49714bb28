import { createServices } from "@/services";
import { createBackup } from "@/services/backup";
import type { CounterSource } from "@/services/counting";
import { getDayCount, type Session } from "@/services/database";
import { shiftDay } from "@/services/dates";
import { saveMantra, startJapa, type MantraDraft } from "@/services/mantras";

import { createFakeDevice, type FakeDeviceOptions } from "./fake-device";
import { dumpStorage } from "./memory-storage";

/** Starts the real services on an in-memory phone. */
export function launchApp(options?: FakeDeviceOptions) {
  const device = createFakeDevice(options);
  return { ...createServices(device), device };
}

export type App = ReturnType<typeof launchApp>;
type Services = ReturnType<typeof createServices>;

/** Returns a new process that sees only what `app` had stored, as after a kill. */
export function relaunchApp({ device }: App) {
  return launchApp({ storage: dumpStorage(device.storage), fileContents: device.fileContents });
}

export const MANTRA_DRAFT: MantraDraft = {
  name: "Gayatri",
  malaSize: 108,
  pressStep: 1,
  audioPath: null,
  archived: false,
  dailyGoalMalas: null,
};

export function addMantra(app: Services, fields?: Partial<MantraDraft>) {
  return saveMantra(app, { ...MANTRA_DRAFT, ...fields });
}

/** Launches the app with one mantra and its counter open. */
export function launchCounter(fields?: Partial<MantraDraft>, options?: FakeDeviceOptions) {
  const app = launchApp(options);
  const mantraId = addMantra(app, fields);
  startJapa(app, mantraId);
  return { ...app, mantraId };
}

export function addPresses(app: Services, pressCount: number, source: CounterSource = "tap") {
  for (let index = 0; index < pressCount; index++) app.counting.addPress(source);
}

/** Adds `amount` to each of the `dayCount` days that end on `lastDay`. */
export function addDailyPractice(
  app: Services,
  mantraId: string,
  lastDay: string,
  dayCount: number,
  amount = 108,
) {
  for (let offset = 1 - dayCount; offset <= 0; offset++) {
    app.counting.addPastPractice({ mantraId, day: shiftDay(lastDay, offset), amount });
  }
}

export function getSessionTotal(app: Services) {
  return app.counting.store.getState().activeSession?.total;
}

export function getDayTotal(
  app: Services,
  day = app.environment.refreshToday(),
  mantraId?: string,
) {
  return getDayCount(app.counting.getLiveData().totals, day, mantraId);
}

export function listSessions(app: Services) {
  return createBackup(app).sessions as Session[];
}

export function getNotice(app: Services) {
  return app.notices.store.getState().notice?.message;
}

export function addRecording({ device, recordings }: App, content: string) {
  return recordings.addDraft(device.createUri(new TextEncoder().encode(content)));
}
