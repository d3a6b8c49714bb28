import type { z } from "zod";

import type { MonthKey } from "@/services/dates";

import { applyDeltas, listSessionDeltas } from "./daily-totals";
import type { Quarantine } from "./quarantine";
import { settingsSchema, type RoutineRun, type Session, type Settings } from "./schemas";
import { parseRecord, serializeChanges } from "./serialization";
import {
  applyChanges,
  monthRunsSchema,
  monthSessionsSchema,
  TABLE_NAMES,
  TABLE_SCHEMAS,
  type Changes,
  type Data,
  type TableName,
  type Tables,
} from "./tables";
import type { TransactionalStore } from "./transactions";

/** One generation's keys, and the destination of its damaged records. */
export interface RecordSource {
  history: TransactionalStore;
  keyPrefix: string;
  quarantine: Quarantine;
}

function listIds(keys: string[], { keyPrefix }: RecordSource, tableName: string): string[] {
  const prefix = `${keyPrefix}${tableName}/`;
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

function readRecord<Value>(
  { history, keyPrefix, quarantine }: RecordSource,
  recordKey: string,
  schema: z.ZodType<Value>,
): Value | undefined {
  const json = history.get(keyPrefix + recordKey);
  if (json === undefined) return undefined;
  const record = parseRecord(schema, json);
  if (record === undefined) {
    // Damaged totals stay until their rebuild overwrites them, so a kill cannot skip the rebuild.
    const removal = recordKey.startsWith("totals/") ? {} : { [keyPrefix + recordKey]: null };
    quarantine.addRecord(recordKey, json, removal);
  }
  return record;
}

export function readMonthSessions(source: RecordSource, month: MonthKey): Session[] {
  return readRecord(source, `sessions/${month}`, monthSessionsSchema) ?? [];
}

export function readArchivedRuns(source: RecordSource, month?: MonthKey): RoutineRun[] {
  const months =
    month === undefined
      ? listIds(source.history.getKeys(), source, "archivedRuns").sort()
      : [month];
  return months.flatMap((id) => readRecord(source, `archivedRuns/${id}`, monthRunsSchema) ?? []);
}

function readTable(source: RecordSource, tableName: TableName, ids: string[]): object {
  const schema: z.ZodType = TABLE_SCHEMAS[tableName];
  const entries = ids.map((id) => [id, readRecord(source, `${tableName}/${id}`, schema)]);
  return Object.fromEntries(entries.filter(([, record]) => record !== undefined));
}

/** Recounts the totals of `months` from the per-day splits of the sessions. */
function rebuildTotals(source: RecordSource, data: Data, months: MonthKey[]): Changes["totals"] {
  const deltas = data.sessionMonths
    .flatMap((month) => readMonthSessions(source, month))
    .flatMap(listSessionDeltas)
    .filter(({ day }) => months.some((month) => day.startsWith(month)));
  const rebuilt = applyDeltas({}, deltas);
  return Object.fromEntries(months.map((month) => [month, rebuilt[month] ?? null]));
}

export function readData(source: RecordSource, defaultSettings: Settings): Data {
  const keys = source.history.getKeys();
  const tables = Object.fromEntries(
    TABLE_NAMES.map((name) => [name, readTable(source, name, listIds(keys, source, name))]),
  ) as Tables;
  const data: Data = {
    ...tables,
    settings: readRecord(source, "settings", settingsSchema) ?? defaultSettings,
    sessionMonths: listIds(keys, source, "sessions").sort(),
  };

  const damagedMonths = listIds(keys, source, "totals").filter((month) => !(month in data.totals));
  if (damagedMonths.length === 0) return data;
  const changes = { totals: rebuildTotals(source, data, damagedMonths) };
  source.history.commitOrDefer(serializeChanges(source.keyPrefix, changes, data.settings));
  return applyChanges(data, changes);
}
