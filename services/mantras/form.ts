import { z } from "zod";

import { MAX_DAILY_GOAL_MALAS, MAX_MALA_SIZE, MAX_PRESS_STEP } from "@/constants/limits";
import type { Mantra } from "@/services/database";
import { createNameField, createNumberField, createOptionalNumberField } from "@/services/forms";
import type { NumberStyle } from "@/services/numbers";

/** The form value of a press step that follows the mala size. */
export const ONE_MALA_STEP = "mala";

export const WELL_KNOWN_MANTRAS = [
  "Om Namah Shivaya",
  "Hare Krishna",
  "Gayatri",
  "Om Namo Narayanaya",
  "Sri Rama",
  "Om Mani Padme Hum",
];

export type MantraDraft = Omit<Mantra, "id" | "createdAt">;
type MantraFormValues = Pick<Mantra, "name" | "audioPath" | "archived"> &
  Record<"malaSize" | "pressStep" | "dailyGoalMalas", string>;

export function createMantraFormSchema(
  style: NumberStyle,
): z.ZodType<MantraDraft, MantraFormValues> {
  return z
    .object({
      name: createNameField("Give your mantra a name"),
      audioPath: z.string().nullable(),
      archived: z.boolean(),
      malaSize: createNumberField({ min: 1, max: MAX_MALA_SIZE, style }),
      pressStep: z
        .string()
        .transform((text) => (text === ONE_MALA_STEP ? null : text))
        .pipe(createNumberField({ min: 1, max: MAX_PRESS_STEP, style }).nullable()),
      dailyGoalMalas: createOptionalNumberField({ min: 1, max: MAX_DAILY_GOAL_MALAS, style }),
    })
    .transform((values) => ({ ...values, pressStep: values.pressStep ?? values.malaSize }));
}

export function toMantraFormValues(mantra: Mantra | undefined): MantraFormValues {
  const {
    name = "",
    audioPath = null,
    archived = false,
    malaSize = 108,
    pressStep = 1,
    dailyGoalMalas,
  } = mantra ?? {};
  return {
    name,
    audioPath,
    archived,
    malaSize: String(malaSize),
    pressStep: pressStep > 1 && pressStep === malaSize ? ONE_MALA_STEP : String(pressStep),
    dailyGoalMalas: String(dailyGoalMalas ?? ""),
  };
}
