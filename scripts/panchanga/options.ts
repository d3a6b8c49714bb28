import { parseArgs } from "node:util";
import { z } from "zod";

import { REFERENCE_LOCATION, settingsSchema } from "@/services/database";
import type { DayKey } from "@/services/dates";
import { locationFormSchema, type Location } from "@/services/locations";
import { FIRST_COVERED_DAY, LAST_COVERED_DAY, type Tradition } from "@/services/panchanga";

export const USAGE = `Usage: npm run -s panchanga -- [options]
  --lat=28.61 --lon=77.21 --tz=Asia/Kolkata   all three or none (default: New Delhi)
  --tradition=smarta|vaishnava|iskcon         default: smarta
  --from=YYYY-MM-DD --to=YYYY-MM-DD           default: ${FIRST_COVERED_DAY} to ${LAST_COVERED_DAY}`;

interface PrintOptions {
  location: Location;
  tradition: Tradition;
  from: DayKey;
  to: DayKey;
}

const dateFlag = z.iso
  .date({ error: "Expected an existing date as YYYY-MM-DD", abort: true })
  .optional();
const querySchema = z
  .object({
    tradition: z.string().toLowerCase().optional().pipe(settingsSchema.shape.tradition),
    from: dateFlag,
    to: dateFlag,
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ["from"],
    error: "Must not be after --to",
  });

function parseFlags<Output>(schema: z.ZodType<Output>, flags: object): Output {
  const result = schema.safeParse(flags);
  if (result.success) return result.data;
  throw new Error(
    result.error.issues.map(({ path, message }) => `--${path.join()}: ${message}`).join("\n"),
  );
}

/** Throws an Error whose message names each invalid flag. */
export function parseOptions(args: string[]): PrintOptions {
  const text = { type: "string" } as const;
  const { values } = parseArgs({
    args,
    options: { lat: text, lon: text, tz: text, tradition: text, from: text, to: text },
  });
  const {
    tradition,
    from = FIRST_COVERED_DAY,
    to = LAST_COVERED_DAY,
  } = parseFlags(querySchema, values);
  const hasLocation = [values.lat, values.lon, values.tz].some((value) => value !== undefined);
  const location = hasLocation
    ? parseFlags(locationFormSchema, { lat: "", lon: "", tz: "", label: "", ...values })
    : REFERENCE_LOCATION;
  return { location, tradition, from, to };
}
