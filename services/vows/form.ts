import { z } from "zod";

import { MAX_VOW_TARGET } from "@/constants/limits";
import { daySchema, type Vow } from "@/services/database";
import { createNumberField, createOptionalNumberField } from "@/services/forms";
import type { NumberStyle } from "@/services/numbers";

export type VowDraft = Pick<
  Vow,
  "mantraId" | "target" | "startDate" | "plannedDaily" | "alreadyCounted"
>;
type VowFormValues = Record<keyof VowDraft, string>;

export function createVowFormSchema(style: NumberStyle): z.ZodType<VowDraft, VowFormValues> {
  const range = { min: 1, max: MAX_VOW_TARGET, style };
  return z
    .object({
      mantraId: z.string(),
      target: createNumberField(range),
      startDate: daySchema,
      plannedDaily: createOptionalNumberField(range),
      alreadyCounted: createOptionalNumberField({ ...range, min: 0 }).transform(
        (count) => count ?? 0,
      ),
    })
    .refine(({ alreadyCounted, target }) => alreadyCounted < target, {
      path: ["alreadyCounted"],
      error: "Enter less than the target",
      when: ({ issues }) => issues.length === 0,
    });
}
