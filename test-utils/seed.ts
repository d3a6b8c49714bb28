import { recountDailyTotals } from "@/dev/sample-data";
import type { Backup } from "@/services/backup";
import { toChangeBatches } from "@/services/backup/conversion";
import {
  createDefaultSettings,
  openDatabase,
  vowSchema,
  type Mantra,
  type Reading,
  type Session,
  type Settings,
  type Vow,
} from "@/services/database";
import { shiftDay } from "@/services/dates";

import { launchApp, MANTRA_DRAFT } from "./app";
import { createFakeDevice } from "./fake-device";
import { dumpStorage } from "./memory-storage";
import { NOW, TODAY } from "./time";

export function buildMantra(fields?: Partial<Mantra>): Mantra {
  return { ...MANTRA_DRAFT, id: "mantra", createdAt: "2026-01-01T00:00:00.000Z", ...fields };
}

export function buildVow(fields?: Partial<Vow>): Vow {
  const defaults = {
    id: "vow",
    mantraId: "mantra",
    target: 100_000,
    startDate: TODAY,
    status: "active",
  };
  return vowSchema.parse({
    ...defaults,
    plannedDaily: null,
    completedAt: null,
    milestones: [],
    ...fields,
  });
}

export function buildReading(fields?: Partial<Reading>): Reading {
  return {
    id: "reading",
    title: "Bhagavad Gita",
    unit: "chapter",
    total: 18,
    position: 0,
    completionCount: 0,
    updatedAt: NOW.toISOString(),
    ...fields,
  };
}

/** Returns one session of `count` on each of the `dayCount` days that end on `lastDay`. */
export function buildDailySessions(lastDay: string, dayCount: number, count: number): Session[] {
  return Array.from({ length: dayCount }, (_, daysAgo) => {
    const day = shiftDay(lastDay, -daysAgo);
    const times = { startedAt: `${day}T01:00:00.000Z`, endedAt: `${day}T01:30:00.000Z` };
    return {
      ...times,
      id: day,
      mantraId: "mantra",
      count,
      dayCounts: { [day]: count },
      inputSources: ["tap"],
      routineRunId: null,
    };
  });
}

type BackupFields = Partial<Omit<Backup, "settings" | "sessions">> & {
  sessions?: Session[];
  settings?: Partial<Settings>;
};

export function buildBackup({ sessions = [], settings, ...fields }: BackupFields = {}): Backup {
  return {
    schemaVersion: 1,
    exportedAt: NOW.toISOString(),
    mantras: [buildMantra()],
    sessions,
    dailyTotals: recountDailyTotals(sessions),
    vows: [],
    routines: [],
    routineRuns: [],
    readings: [],
    badges: [],
    settings: { ...createDefaultSettings("android"), ...settings },
    ...fields,
  };
}

/** Returns the stored keys of a phone that holds `backup`. */
export function toStorageDump(backup: Backup) {
  const device = createFakeDevice();
  const database = openDatabase(device);
  const staged = database.stageGeneration();
  toChangeBatches(backup).forEach(staged.write);
  staged.activate();
  database.removeInactiveGenerations();
  return dumpStorage(device.storage);
}

export function launchWithData(fields: BackupFields) {
  return launchApp({ storage: toStorageDump(buildBackup(fields)) });
}
