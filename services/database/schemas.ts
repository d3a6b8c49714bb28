import { z } from "zod";

import {
  MAX_MALA_SIZE,
  MAX_PACE_INTERVAL_MS,
  MAX_PRESS_STEP,
  MAX_VOW_TARGET,
  MIN_PACE_INTERVAL_MS,
} from "@/constants/limits";

// Ids are object keys, so a name such as "__proto__" or "constructor" is not an id.
export const idSchema = z
  .string()
  .min(1)
  .max(200)
  .refine((id) => !(id in Object.prototype));
export const daySchema = z.iso.date();
export const instantSchema = z.iso.datetime({ offset: true });
const countSchema = z.int().nonnegative();
const nameSchema = z.string().min(1);

export const mantraSchema = z.object({
  id: idSchema,
  name: nameSchema,
  malaSize: z.int().min(1).max(MAX_MALA_SIZE),
  pressStep: z.int().min(1).max(MAX_PRESS_STEP),
  /** File name of the recording. Never a path: iOS container paths change between installs. */
  audioPath: z.string().nullable(),
  createdAt: instantSchema,
  archived: z.boolean(),
  dailyGoalMalas: z.int().positive().nullable().default(null),
});

export const sessionSchema = z.object({
  id: idSchema,
  mantraId: idSchema,
  startedAt: instantSchema,
  endedAt: instantSchema.nullable(),
  count: countSchema,
  inputSources: z.array(z.string()),
  routineRunId: idSchema.nullable(),
  routineStepIndex: countSchema.optional(),
  /** `count` split by the device-local day of each press. */
  dayCounts: z.record(daySchema, countSchema),
});

export const dailyTotalSchema = z.object({
  date: daySchema,
  count: countSchema,
  mantraCounts: z.record(idSchema, countSchema),
});

export const monthTotalsSchema = z.object({
  dailyTotals: z.array(dailyTotalSchema),
  /** Sequence number of the newest journal press folded into this month. */
  lastSequence: countSchema,
});

export const vowSchema = z.object({
  id: idSchema,
  mantraId: idSchema,
  target: z.int().min(1).max(MAX_VOW_TARGET),
  startDate: daySchema,
  plannedDaily: z.int().positive().nullable(),
  status: z.enum(["active", "completed", "abandoned"]),
  completedAt: daySchema.nullable(),
  milestones: z.array(z.object({ pct: z.int().min(1).max(100), reachedOn: daySchema })),
  alreadyCounted: countSchema.default(0),
  abandonedAt: daySchema.nullable().default(null),
  /** Progress when the vow was completed or abandoned, `alreadyCounted` included. */
  closingCount: countSchema.nullable().default(null),
});

export const routineSchema = z.object({
  id: idSchema,
  name: nameSchema,
  steps: z.array(
    z.object({ kind: z.enum(["mantra", "reading"]), refId: idSchema, target: z.int().positive() }),
  ),
});

export const routineRunSchema = z.object({
  id: idSchema,
  routineId: idSchema,
  startedAt: instantSchema,
  stepIndex: countSchema,
  done: z.boolean(),
  /** Units read in this run, by step index. Mantra progress is derived from sessions. */
  readingCounts: z.record(z.string(), countSchema).default({}),
});

export const readingSchema = z
  .object({
    id: idSchema,
    title: nameSchema,
    unit: z.enum(["chapter", "page", "verse"]),
    total: z.int().positive(),
    position: countSchema,
    updatedAt: instantSchema,
    completionCount: countSchema.default(0),
  })
  .refine(({ position, total }) => position <= total, { path: ["position"] });

export const badgeSchema = z.object({ days: z.int().positive(), awardedOn: daySchema });

export const settingsSchema = z.object({
  numberFormat: z.enum(["auto", "indian", "intl"]),
  remindersOn: z.boolean(),
  reminderTime: z.iso.time({ precision: -1 }),
  location: z.object({
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
    tz: z.string().min(1),
    label: z.string(),
  }),
  haptics: z.boolean(),
  volumeKeys: z.boolean(),
  mediaButtons: z.boolean(),
  widgetMantraId: idSchema.nullable(),
  bell: z.boolean().default(true),
  tickSound: z.boolean().default(false),
  paceIntervalMs: z.int().min(MIN_PACE_INTERVAL_MS).max(MAX_PACE_INTERVAL_MS).default(3000),
  lastMantraId: idSchema.nullable().default(null),
  tradition: z.enum(["smarta", "vaishnava", "iskcon"]).default("smarta"),
  /** The device's time zone when the user confirmed `location`; null before the first time. */
  locationConfirmedInZone: z.string().nullable().default(null),
  /** Observance types that send no reminder. */
  mutedReminderTypes: z.array(z.string()).default(["Sarvartha Siddhi", "Amrita Siddhi"]),
  lastExportAt: instantSchema.nullable().default(null),
});

export type Mantra = z.infer<typeof mantraSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type DailyTotal = z.infer<typeof dailyTotalSchema>;
export type MonthTotals = z.infer<typeof monthTotalsSchema>;
export type Vow = z.infer<typeof vowSchema>;
export type Routine = z.infer<typeof routineSchema>;
export type RoutineStep = Routine["steps"][number];
export type RoutineRun = z.infer<typeof routineRunSchema>;
export type Reading = z.infer<typeof readingSchema>;
export type Badge = z.infer<typeof badgeSchema>;
export type Settings = z.infer<typeof settingsSchema>;
