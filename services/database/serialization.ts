import type { z } from "zod";

import { settingsSchema, type Settings } from "./schemas";
import {
  monthRunsSchema,
  monthSessionsSchema,
  TABLE_NAMES,
  TABLE_SCHEMAS,
  type Changes,
} from "./tables";
import type { Writes } from "./transactions";

/** Returns the value of `json` if it parses and matches `schema`. */
export function parseRecord<Value>(schema: z.ZodType<Value>, json: string): Value | undefined {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

/** Validates before writing, so that no record is stored that a later read would reject. */
function serializeRecord(schema: z.ZodType, record: unknown): string | null {
  return record === null ? null : JSON.stringify(schema.parse(record));
}

export function serializeChanges(keyPrefix: string, changes: Changes, settings: Settings): Writes {
  const writes: Writes = {};
  for (const tableName of TABLE_NAMES) {
    for (const [id, record] of Object.entries(changes[tableName] ?? {})) {
      writes[`${keyPrefix}${tableName}/${id}`] = serializeRecord(TABLE_SCHEMAS[tableName], record);
    }
  }
  for (const [month, sessions] of Object.entries(changes.sessions ?? {})) {
    writes[`${keyPrefix}sessions/${month}`] = serializeRecord(monthSessionsSchema, sessions);
  }
  for (const [month, runs] of Object.entries(changes.archivedRuns ?? {})) {
    writes[`${keyPrefix}archivedRuns/${month}`] = serializeRecord(monthRunsSchema, runs);
  }
  if (changes.settings) {
    const merged = { ...settings, ...changes.settings };
    writes[`${keyPrefix}settings`] = serializeRecord(settingsSchema, merged);
  }
  return writes;
}
