import { z } from "zod";

import type { MonthKey } from "@/services/dates";

import {
  badgeSchema,
  mantraSchema,
  monthTotalsSchema,
  readingSchema,
  routineRunSchema,
  routineSchema,
  sessionSchema,
  vowSchema,
  type RoutineRun,
  type Session,
  type Settings,
} from "./schemas";

/** Tables held in memory. Each record has its own key, so damage is limited to that record. */
export const TABLE_SCHEMAS = {
  mantras: mantraSchema,
  vows: vowSchema,
  routines: routineSchema,
  routineRuns: routineRunSchema,
  readings: readingSchema,
  /** Keyed by streak length. */
  badges: badgeSchema,
  /** Keyed by month. */
  totals: monthTotalsSchema,
};

/** Sessions are most of the data and few screens need them, so a month is read on demand. */
export const monthSessionsSchema = z.array(sessionSchema);
/** Finished routine runs, which only an export needs, are also stored by month. */
export const monthRunsSchema = z.array(routineRunSchema);

export type TableName = keyof typeof TABLE_SCHEMAS;
export const TABLE_NAMES = Object.keys(TABLE_SCHEMAS) as TableName[];

type TableRecord<Name extends TableName> = z.infer<(typeof TABLE_SCHEMAS)[Name]>;

export type Tables = { [Name in TableName]: Record<string, TableRecord<Name>> };

export interface Data extends Tables {
  settings: Settings;
  /** Months that hold sessions, ascending. A new array after every change to sessions. */
  sessionMonths: MonthKey[];
}

/** Records to write by key; null deletes a record. */
export type Changes = { [Name in TableName]?: Record<string, TableRecord<Name> | null> } & {
  settings?: Partial<Settings>;
  sessions?: Record<MonthKey, Session[]>;
  archivedRuns?: Record<MonthKey, RoutineRun[]>;
};

export function indexById<Item extends { id: string }>(items: Item[]): Record<string, Item> {
  return Object.fromEntries(items.map((item) => [item.id, item]));
}

/** Returns `data` with `changes` applied. Unchanged tables keep their identity. */
export function applyChanges(data: Data, changes: Changes): Data {
  const next = { ...data };
  for (const tableName of TABLE_NAMES) {
    const changedEntries = Object.entries(changes[tableName] ?? {});
    if (changedEntries.length === 0) continue;
    const table: Record<string, unknown> = { ...data[tableName] };
    for (const [id, record] of changedEntries) {
      if (record === null) delete table[id];
      else table[id] = record;
    }
    Object.assign(next, { [tableName]: table });
  }
  if (changes.settings) next.settings = { ...data.settings, ...changes.settings };
  if (changes.sessions) {
    const months = new Set([...data.sessionMonths, ...Object.keys(changes.sessions)]);
    next.sessionMonths = [...months].sort();
  }
  return next;
}

/** Looks up an id that came from a link, which can be any string. */
export function findRecord<Item>(
  table: Record<string, Item>,
  id: string | undefined,
): Item | undefined {
  return id !== undefined && Object.hasOwn(table, id) ? table[id] : undefined;
}
