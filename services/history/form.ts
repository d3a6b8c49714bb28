import { z } from "zod";

import { MAX_TYPED_COUNT } from "@/constants/limits";
import { daySchema, type Data } from "@/services/database";
import type { DayKey } from "@/services/dates";
import { countUnitSchema, createNumberField, type CountUnit } from "@/services/forms";
import { formatExact, type NumberStyle } from "@/services/numbers";

const EARLIEST_PRACTICE_DAY = "1900-01-01";

interface PastPracticeValues {
  mantraId: string;
  day: string;
  quantity: string;
  unit: CountUnit;
}

export function createPastPracticeSchema(
  mantras: Data["mantras"],
  today: DayKey,
  style: NumberStyle,
): z.ZodType<{ mantraId: string; day: DayKey; amount: number }, PastPracticeValues> {
  return z
    .object({
      mantraId: z.string(),
      day: daySchema
        .refine((day) => day <= today, "Choose today or an earlier date")
        .refine((day) => day >= EARLIEST_PRACTICE_DAY, "Choose a date in 1900 or later"),
      quantity: createNumberField({ min: 1, max: MAX_TYPED_COUNT, style }),
      unit: countUnitSchema,
    })
    .transform(({ mantraId, day, quantity, unit }) => ({
      mantraId,
      day,
      amount: unit === "malas" ? quantity * mantras[mantraId].malaSize : quantity,
    }))
    .refine(({ amount }) => amount <= MAX_TYPED_COUNT, {
      path: ["quantity"],
      error: `That is more than ${formatExact(MAX_TYPED_COUNT, style)} repetitions`,
      when: ({ issues }) => issues.length === 0,
    });
}

export function createCorrectionSchema(
  style: NumberStyle,
): z.ZodType<{ count: number }, { count: string }> {
  return z.object({ count: createNumberField({ min: 1, max: MAX_TYPED_COUNT, style }) });
}
