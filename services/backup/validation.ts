import { z } from "zod";

import type { Clock } from "@/device/system";

import {
  COLLECTION_SCHEMAS,
  envelopeSchema,
  SCHEMA_VERSION,
  UnreadableBackupError,
  type Backup,
  type CollectionName,
} from "./format";
import { forEachWithProgress, type ProgressListener } from "./progress";

/** How messages name a record, and the field that must be unique in its collection. */
const COLLECTIONS: Record<CollectionName, { label: string; keyField: string }> = {
  mantras: { label: "mantra", keyField: "id" },
  sessions: { label: "session", keyField: "id" },
  dailyTotals: { label: "daily total", keyField: "date" },
  vows: { label: "vow", keyField: "id" },
  routines: { label: "routine", keyField: "id" },
  routineRuns: { label: "routine run", keyField: "id" },
  readings: { label: "reading", keyField: "id" },
  badges: { label: "badge", keyField: "days" },
};

const FORMAT_NAMES: Record<string, string> = {
  date: "date in the form 2027-01-31",
  datetime: "date and time in the form 2027-01-31T06:00:00Z",
  time: "time in the form 19:00",
};

const versionSchema = z.object({ schemaVersion: z.int().positive() });

function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined) return "is missing";
  if (issue.code === "too_small" && issue.origin === "string") return "is empty";
  if (issue.code === "too_small") return Number(issue.input) < 0 ? "is negative" : "is too small";
  if (issue.code === "too_big") return "is too large";
  if (issue.code === "invalid_format") return `is not a possible ${FORMAT_NAMES[issue.format]}`;
  return "has a value that is not allowed";
}

/** Returns the parsed `value`, or throws a reason that names `location` and the field at fault. */
function parseOrReject<Value>(schema: z.ZodType<Value>, value: unknown, location: string): Value {
  const result = schema.safeParse(value, { error: describeIssue });
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  const subject = path.length > 0 ? `“${path.join(".")}”` : "the content";
  throw new UnreadableBackupError(`In ${location}, ${subject} ${message}.`, result.error);
}

function parseJson(text: string): unknown {
  // trim() also removes a byte order mark.
  const json = text.trim();
  if (json === "") throw new UnreadableBackupError("The file is empty.");
  try {
    return JSON.parse(json);
  } catch (error) {
    const reason = json.startsWith("{")
      ? "The file is cut short or damaged."
      : "It is not a Smarani backup.";
    throw new UnreadableBackupError(reason, error);
  }
}

/** Returns the validated content of backup.json, or throws UnreadableBackupError. */
export async function parseBackup(
  text: string,
  clock: Clock,
  onProgress?: ProgressListener,
): Promise<Backup> {
  const json = parseJson(text);
  const version = versionSchema.safeParse(json).data?.schemaVersion;
  if (version === undefined) throw new UnreadableBackupError("It is not a Smarani backup.");
  if (version > SCHEMA_VERSION) {
    throw new UnreadableBackupError(
      "It was made by a newer version of Smarani. Update the app, then try again.",
    );
  }

  const envelope = parseOrReject(envelopeSchema, json, "this file");
  for (const name of Object.keys(COLLECTIONS) as CollectionName[]) {
    const { label, keyField } = COLLECTIONS[name];
    const schema: z.ZodType<Record<string, unknown>> = COLLECTION_SCHEMAS[name];
    const keys = new Set<unknown>();
    const validateRecord = (value: unknown, index: number): void => {
      const record = parseOrReject(schema, value, `${label} ${index + 1}`);
      if (keys.has(record[keyField])) {
        throw new UnreadableBackupError(
          `Two ${label}s have the same ${keyField}, “${record[keyField]}”.`,
        );
      }
      keys.add(record[keyField]);
      envelope[name][index] = record;
    };
    // Sessions are nearly all of the work.
    await forEachWithProgress(
      clock,
      envelope[name],
      validateRecord,
      name === "sessions" ? onProgress : undefined,
    );
  }
  return envelope as Backup;
}
