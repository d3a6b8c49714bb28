import { z } from "zod";

import { MAX_NAME_LENGTH } from "@/constants/limits";
import { formatExact, parseWholeNumber, type NumberStyle } from "@/services/numbers";

/** Schema of a trimmed name. Length is in code points, so an emoji is one character. */
export function createNameField(emptyMessage: string): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, emptyMessage)
    .refine(
      (name) => [...name].length <= MAX_NAME_LENGTH,
      `Use ${MAX_NAME_LENGTH} characters or fewer`,
    );
}

interface NumberRange {
  min: number;
  max: number;
  style: NumberStyle;
}

/** Schema that turns typed text into an integer within `range`. */
export function createNumberField({ min, max, style }: NumberRange): z.ZodType<number, string> {
  const message = `Enter a whole number from ${formatExact(min, style)} to ${formatExact(max, style)}`;
  return z
    .string()
    .transform(parseWholeNumber)
    .pipe(z.number(message).min(min, message).max(max, message));
}

/** As `createNumberField`, but blank text becomes null. */
export function createOptionalNumberField(range: NumberRange): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(createNumberField(range).nullable());
}

export const countUnitSchema = z.enum(["malas", "repetitions"]);
export type CountUnit = z.infer<typeof countUnitSchema>;

export const COUNT_UNIT_OPTIONS: { value: CountUnit; label: string }[] = [
  { value: "malas", label: "Malas" },
  { value: "repetitions", label: "Repetitions" },
];
