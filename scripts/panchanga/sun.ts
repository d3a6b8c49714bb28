import {
  Body,
  EquatorFromVector,
  GeoVector,
  RotateVector,
  Rotation_EQJ_EQD,
  SiderealTime,
  type AstroTime,
  type Vector,
} from "astronomy-engine";

import type { EphemerisTables } from "@/services/panchanga/types";

import { toEpochSeconds } from "./longitudes";

/** Returns the apparent geocentric position of `body`, on the equator of date. */
export function getEquatorialVector(body: Body, time: AstroTime): Vector {
  return RotateVector(Rotation_EQJ_EQD(time), GeoVector(body, time, true));
}

/** `start` must be a UTC midnight, when the mean Sun's hour angle at Greenwich is 12 hours. */
export function computeSunTable(start: AstroTime, end: AstroTime): EphemerisTables["sun"] {
  const declinationDegrees: number[] = [];
  const transitDelaySeconds: number[] = [];
  for (let time = start; time.ut <= end.ut; time = time.AddDays(1)) {
    const { ra, dec } = EquatorFromVector(getEquatorialVector(Body.Sun, time));
    const hourAngle = (SiderealTime(time) - ra + 24) % 24;
    declinationDegrees.push(Number(dec.toFixed(3)));
    transitDelaySeconds.push(Math.round((12 - hourAngle) * 3600));
  }
  return { start: toEpochSeconds(start), declinationDegrees, transitDelaySeconds };
}
