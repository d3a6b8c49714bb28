import { z } from "zod";

import { daySchema, idSchema, type Session } from "@/services/database";

const COUNTER_SOURCES = ["tap", "key", "volume", "media", "auto", "loop"] as const;

export const pressSchema = z.object({
  sequence: z.int().positive(),
  sessionId: idSchema,
  mantraId: idSchema,
  /** The device-local date at the moment of the press. It is never derived again. */
  day: daySchema,
  amount: z.int().positive(),
  source: z.enum([...COUNTER_SOURCES, "widget", "manual"]),
  /** Epoch milliseconds, within the years 0000 to 9999. */
  at: z.int().min(-62_167_219_200_000).max(253_402_300_799_999),
  routineStep: z.object({ runId: idSchema, stepIndex: z.int().nonnegative() }).optional(),
});

export type Press = z.infer<typeof pressSchema>;
export type CounterSource = (typeof COUNTER_SOURCES)[number];

export function isCounterSource(source: Press["source"]): boolean {
  return source !== "widget" && source !== "manual";
}

/** Returns `session` extended by `press`, or the session that `press` begins. */
export function addPressToSession(session: Session | undefined, press: Press): Session {
  const time = new Date(press.at).toISOString();
  const { count = 0, inputSources = [], dayCounts = {}, startedAt = time } = session ?? {};
  return {
    id: press.sessionId,
    mantraId: press.mantraId,
    startedAt,
    endedAt: time,
    count: count + press.amount,
    inputSources: inputSources.includes(press.source)
      ? inputSources
      : [...inputSources, press.source],
    routineRunId: press.routineStep?.runId ?? null,
    routineStepIndex: press.routineStep?.stepIndex,
    dayCounts: { ...dayCounts, [press.day]: (dayCounts[press.day] ?? 0) + press.amount },
  };
}
