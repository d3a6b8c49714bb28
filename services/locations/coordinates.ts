import { z } from "zod";

import { MAX_NAME_LENGTH } from "@/constants/limits";
import { toAsciiDigits } from "@/services/numbers";

import { hasPlausibleTimeZone, parseTimeZone } from "./time-zones";
import type { Coordinates, Location } from "./types";

interface Axis {
  name: string;
  maxDegrees: number;
  positive: string;
  negative: string;
  example: string;
}

const LATITUDE: Axis = {
  name: "latitude",
  maxDegrees: 90,
  positive: "N",
  negative: "S",
  example: "28.61",
};
const LONGITUDE: Axis = {
  name: "longitude",
  maxDegrees: 180,
  positive: "E",
  negative: "W",
  example: "77.21",
};

const MAX_INPUT_LENGTH = 40;
const HEMISPHERE = /^(NORTH|SOUTH|EAST|WEST|[NSEW])|(NORTH|SOUTH|EAST|WEST|[NSEW])$/;
const DECIMAL_DEGREES = /^(\d+\.?\d*|\.\d+) ?°?$/;
const DEGREES_MINUTES_SECONDS =
  /^(\d+) ?° ?([0-5]?\d(?:\.\d+)?) ?['′’](?: ?([0-5]?\d(?:\.\d+)?) ?(?:["″”]|''))?$/;

function parseUnsignedDegrees(text: string): number | null {
  const match = DECIMAL_DEGREES.exec(text) ?? DEGREES_MINUTES_SECONDS.exec(text);
  if (!match) return null;
  const [, degrees, minutes = "0", seconds = "0"] = match;
  return Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
}

function parseCoordinate(text: string, axis: Axis): { degrees: number } | { error: string } {
  const { name, maxDegrees, positive, negative, example } = axis;
  const normalized = toAsciiDigits(text)
    .toUpperCase()
    .replace(",", ".")
    .replace(/[−–]/, "-")
    .replace(/[º˚]/, "°")
    .replace(/\s+/g, " ");
  const hemisphere = HEMISPHERE.exec(normalized)?.[0].charAt(0);
  const signedText = normalized.replace(HEMISPHERE, "").trim();
  const hasMinus = signedText.startsWith("-");
  const magnitude = parseUnsignedDegrees(signedText.replace(/^[+-] ?/, ""));

  if (magnitude === null)
    return { error: `Enter one ${name}, such as ${example} or ${example}° ${positive}` };
  if (hemisphere && hemisphere !== positive && hemisphere !== negative) {
    return { error: `A ${name} is ${positive} or ${negative}, not ${hemisphere}` };
  }
  if (hemisphere && hasMinus) return { error: `Use a minus sign or ${hemisphere}, not both` };
  if (magnitude > maxDegrees) return { error: `A ${name} is at most ${maxDegrees}°` };
  return { degrees: hasMinus || hemisphere === negative ? -magnitude : magnitude };
}

const shortTextField = z
  .string()
  .trim()
  .max(MAX_INPUT_LENGTH, { error: `Use ${MAX_INPUT_LENGTH} characters or fewer`, abort: true });

function createCoordinateField(axis: Axis): z.ZodType<number, string> {
  return shortTextField.transform((text, context) => {
    const result = parseCoordinate(text, axis);
    if ("degrees" in result) return result.degrees;
    context.addIssue(result.error);
    return z.NEVER;
  });
}

function formatCoordinate(degrees: number, axis: Axis): string {
  return `${Math.abs(degrees).toFixed(2)}° ${degrees < 0 ? axis.negative : axis.positive}`;
}

/** "28.61° N, 77.21° E" */
function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${formatCoordinate(lat, LATITUDE)}, ${formatCoordinate(lon, LONGITUDE)}`;
}

/** Returns the label of `location`, or its coordinates when the label is blank. */
export function getLocationName(location: Location): string {
  return location.label.trim() || formatCoordinates(location);
}

/** Turns typed text into a Location, for the form and the command line alike. */
export const locationFormSchema = z
  .object({
    lat: createCoordinateField(LATITUDE),
    lon: createCoordinateField(LONGITUDE),
    tz: shortTextField
      .transform(parseTimeZone)
      .pipe(z.string("Enter a time zone such as Asia/Kolkata or +5:30")),
    label: z.string().trim().max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer`),
  })
  .refine(hasPlausibleTimeZone, {
    path: ["tz"],
    error: "This time zone is far from that longitude. Check both: west needs W or a minus sign.",
  });
