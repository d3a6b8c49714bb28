import { z } from "zod";

import { MAX_READING_TOTAL } from "@/constants/limits";
import { readingSchema, type Reading } from "@/services/database";
import { createNameField, createNumberField, createOptionalNumberField } from "@/services/forms";
import type { NumberStyle } from "@/services/numbers";

export type ReadingDraft = Pick<Reading, "title" | "unit" | "total" | "position">;
type ReadingFormValues = Pick<Reading, "title" | "unit"> & { total: string; position: string };

export const WELL_KNOWN_READINGS: Omit<ReadingDraft, "position">[] = [
  { title: "Bhagavad Gita", unit: "chapter", total: 18 },
  { title: "Devi Mahatmya", unit: "chapter", total: 13 },
  { title: "Sundara Kanda", unit: "chapter", total: 68 },
  { title: "Srimad Bhagavatam", unit: "chapter", total: 335 },
  { title: "Hanuman Chalisa", unit: "verse", total: 40 },
];

export function createReadingFormSchema(
  style: NumberStyle,
): z.ZodType<ReadingDraft, ReadingFormValues> {
  const range = { min: 1, max: MAX_READING_TOTAL, style };
  return z
    .object({
      title: createNameField("Give the text a title"),
      unit: readingSchema.shape.unit,
      total: createNumberField(range),
      position: createOptionalNumberField({ ...range, min: 0 }).transform(
        (position) => position ?? 0,
      ),
    })
    .refine(({ position, total }) => position <= total, {
      path: ["position"],
      error: "Enter no more than the total",
      when: ({ issues }) => issues.length === 0,
    });
}

export function toReadingFormValues(reading: Partial<Reading> | undefined): ReadingFormValues {
  const { title = "", unit = "chapter", total = "", position = "" } = reading ?? {};
  return { title, unit, total: String(total), position: String(position) };
}

/** Schema of the new position, typed either as units to add or as the position itself. */
export function createReadingProgressSchema(
  { position, total }: Reading,
  style: NumberStyle,
): z.ZodType<{ position: number }, { mode: "add" | "set"; amount: string }> {
  return z
    .discriminatedUnion("mode", [
      z.object({
        mode: z.literal("add"),
        amount: createNumberField({ min: 0, max: total - position, style }),
      }),
      z.object({
        mode: z.literal("set"),
        amount: createNumberField({ min: 0, max: total, style }),
      }),
    ])
    .transform(({ mode, amount }) => ({ position: mode === "add" ? position + amount : amount }));
}
