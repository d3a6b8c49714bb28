import { z } from "zod";

import {
  badgeSchema,
  dailyTotalSchema,
  instantSchema,
  mantraSchema,
  readingSchema,
  routineRunSchema,
  routineSchema,
  sessionSchema,
  settingsSchema,
  vowSchema,
} from "@/services/database";
import { sumValues } from "@/services/numbers";

export const SCHEMA_VERSION = 1;
export const BACKUP_JSON_NAME = "backup.json";

export const MEGABYTE = 1_000_000;
/** Applies to the picked file, and to its unpacked size. */
export const MAX_BACKUP_BYTES = 500 * MEGABYTE;
export const MAX_JSON_BYTES = 100 * MEGABYTE;

const SUM_MISMATCH = { path: ["count"], error: "does not match the sum of its parts" };

function matchesSum(count: number, parts: Record<string, number> | undefined): boolean {
  return parts === undefined || sumValues(Object.values(parts)) === count;
}

/** The record schema of each array in backup.json. */
export const COLLECTION_SCHEMAS = {
  mantras: mantraSchema,
  sessions: sessionSchema
    .partial({ dayCounts: true })
    .refine(({ count, dayCounts }) => matchesSum(count, dayCounts), SUM_MISMATCH),
  dailyTotals: dailyTotalSchema.refine(
    ({ count, mantraCounts }) => matchesSum(count, mantraCounts),
    SUM_MISMATCH,
  ),
  vows: vowSchema.refine(({ alreadyCounted, target }) => alreadyCounted < target, {
    path: ["alreadyCounted"],
    error: "is not below the target",
  }),
  routines: routineSchema,
  routineRuns: routineRunSchema,
  readings: readingSchema,
  badges: badgeSchema,
};

export type CollectionName = keyof typeof COLLECTION_SCHEMAS;

const records = z.array(z.unknown());

/** backup.json without its records, which are validated one by one so that progress can be shown. */
export const envelopeSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  mantras: records,
  sessions: records,
  dailyTotals: records,
  vows: records,
  routines: records,
  routineRuns: records,
  readings: records,
  badges: records.default([]),
  settings: settingsSchema,
  exportedAt: instantSchema,
});

export type Backup = Omit<z.infer<typeof envelopeSchema>, CollectionName> & {
  [Name in CollectionName]: z.infer<(typeof COLLECTION_SCHEMAS)[Name]>[];
};

/** A file that cannot be restored. `reason` is a sentence for the user. */
export class UnreadableBackupError extends Error {
  constructor(
    readonly reason: string,
    cause?: unknown,
  ) {
    super(`Backup rejected: ${reason}`, { cause });
  }
}
