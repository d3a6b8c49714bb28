import { COLLECTION_SCHEMAS, type Backup } from "@/services/backup/format";
import {
  createDefaultSettings,
  type DailyTotal,
  type Mantra,
  type Session,
  type Vow,
} from "@/services/database";
import { shiftDay, toInstant, type DayKey } from "@/services/dates";

const MANTRA_NAMES = ["Om Namah Shivaya", "Gayatri", "Hare Krishna"];
const HOUR_MS = 3_600_000;
/** Every such day is skipped, which gives streaks of one day less. */
const REST_DAY_INTERVAL = 47;

export interface SampleOptions {
  today: DayKey;
  dayCount: number;
  sessionsPerDay: number;
  vowCount: number;
}

/** Returns a deterministic id as long as a real one. */
function createId(group: number, index: number): string {
  return `0000000${group}-0000-4000-8000-${String(index).padStart(12, "0")}`;
}

function createSessions(
  { today, dayCount, sessionsPerDay }: SampleOptions,
  mantras: Mantra[],
): Session[] {
  const sessions: Session[] = [];
  for (let daysAgo = dayCount - 1; daysAgo >= 0; daysAgo--) {
    if (daysAgo % REST_DAY_INTERVAL === 33) continue;
    const day = shiftDay(today, -daysAgo);
    for (let index = 0; index < sessionsPerDay; index++) {
      const count = 108 * (1 + (Math.floor(Math.abs(Math.sin(daysAgo * 7 + index)) * 1000) % 9));
      const startTime = toInstant(day) + ((index * 3) / sessionsPerDay - 7.5) * HOUR_MS;
      sessions.push({
        id: createId(1, sessions.length),
        mantraId: mantras[index % mantras.length].id,
        startedAt: new Date(startTime).toISOString(),
        endedAt: new Date(startTime + count * 2500).toISOString(),
        count,
        inputSources: [index % 2 === 0 ? "media" : "tap"],
        routineRunId: null,
        dayCounts: { [day]: count },
      });
    }
  }
  return sessions;
}

/** Adds up sessions without the app's own code, so tests can use it as a reference. */
export function recountDailyTotals(
  sessions: Pick<Session, "mantraId" | "dayCounts">[],
): DailyTotal[] {
  const totals: Record<DayKey, DailyTotal> = {};
  for (const { mantraId, dayCounts } of sessions) {
    for (const [date, count] of Object.entries(dayCounts)) {
      const total = (totals[date] ??= { date, count: 0, mantraCounts: {} });
      total.count += count;
      total.mantraCounts[mantraId] = (total.mantraCounts[mantraId] ?? 0) + count;
    }
  }
  return Object.keys(totals)
    .sort()
    .map((date) => totals[date]);
}

function createVows({ today, dayCount, vowCount }: SampleOptions, mantras: Mantra[]): Vow[] {
  return Array.from({ length: vowCount }, (_, index) =>
    COLLECTION_SCHEMAS.vows.parse({
      id: createId(2, index),
      mantraId: mantras[(index + 1) % mantras.length].id,
      target: index % 2 === 0 ? 2_400_000 * ((index % 40) + 1) : 51_000,
      startDate: shiftDay(today, 1 - dayCount + index),
      plannedDaily: index === 0 ? 648 : null,
      alreadyCounted: index === 0 ? 400_000 : 0,
      status: "active",
      completedAt: null,
      milestones: [],
    }),
  );
}

/** Returns generated practice that ends on `today`, for the drawer, screenshots and benchmarks. */
export function createSampleBackup(options: SampleOptions): Backup {
  const exportedAt = new Date(toInstant(options.today)).toISOString();
  const mantras = MANTRA_NAMES.map((name, index): Mantra => ({
    id: createId(0, index),
    name,
    malaSize: 108,
    pressStep: 1,
    audioPath: null,
    createdAt: new Date(toInstant(shiftDay(options.today, -options.dayCount))).toISOString(),
    archived: false,
    dailyGoalMalas: name === "Hare Krishna" ? 16 : null,
  }));
  const sessions = createSessions(options, mantras);
  const readingId = createId(3, 0);
  return {
    schemaVersion: 1,
    exportedAt,
    mantras,
    sessions,
    dailyTotals: recountDailyTotals(sessions),
    vows: createVows(options, mantras),
    readings: [
      {
        id: readingId,
        title: "Bhagavad Gita",
        unit: "chapter",
        total: 18,
        position: 7,
        updatedAt: exportedAt,
        completionCount: 1,
      },
    ],
    routines: [
      {
        id: createId(4, 0),
        name: "Morning sadhana",
        steps: [
          { kind: "mantra", refId: mantras[1].id, target: 108 },
          { kind: "reading", refId: readingId, target: 1 },
          { kind: "mantra", refId: mantras[0].id, target: 324 },
        ],
      },
    ],
    routineRuns: [],
    badges: [],
    settings: {
      ...createDefaultSettings("android"),
      widgetMantraId: mantras[0].id,
      locationConfirmedInZone: "Asia/Kolkata",
    },
  };
}
