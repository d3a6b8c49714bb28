import {
  Body,
  EclipseKind,
  NextGlobalSolarEclipse,
  NextLunarEclipse,
  SearchGlobalSolarEclipse,
  SearchLunarEclipse,
  SiderealTime,
  KM_PER_AU,
  type AstroTime,
} from "astronomy-engine";

import type { Interval } from "@/services/panchanga/intervals";
import type { EphemerisTables } from "@/services/panchanga/types";

import { toEpochSeconds } from "./longitudes";
import { getEquatorialVector } from "./sun";

/** The penumbra crosses the Earth within this many hours either side of the peak. */
const SOLAR_HALF_SPAN_HOURS = 4;

function getPhase(peak: AstroTime, semiDurationMinutes: number): Interval {
  const days = semiDurationMinutes / 1440;
  return { start: toEpochSeconds(peak.AddDays(-days)), end: toEpochSeconds(peak.AddDays(days)) };
}

export function listLunarEclipses(
  start: AstroTime,
  end: AstroTime,
): EphemerisTables["lunarEclipses"] {
  const eclipses: EphemerisTables["lunarEclipses"] = [];
  let eclipse = SearchLunarEclipse(start);
  while (eclipse.peak.ut < end.ut) {
    const { kind, peak } = eclipse;
    if (kind !== EclipseKind.Penumbral) {
      eclipses.push({
        partial: getPhase(peak, eclipse.sd_partial),
        total: kind === EclipseKind.Total ? getPhase(peak, eclipse.sd_total) : null,
      });
    }
    eclipse = NextLunarEclipse(peak);
  }
  return eclipses;
}

function getPositionKm(body: Body, time: AstroTime): number[] {
  const { x, y, z } = getEquatorialVector(body, time);
  return [x, y, z].map((distanceAu) => Math.round(distanceAu * KM_PER_AU));
}

export function listSolarEclipses(
  start: AstroTime,
  end: AstroTime,
): EphemerisTables["solarEclipses"] {
  const eclipses: EphemerisTables["solarEclipses"] = [];
  let { peak } = SearchGlobalSolarEclipse(start);
  while (peak.ut < end.ut) {
    const firstSampleTime = peak.AddDays(-SOLAR_HALF_SPAN_HOURS / 24);
    eclipses.push({
      start: toEpochSeconds(firstSampleTime),
      siderealDegrees: Number((SiderealTime(firstSampleTime) * 15).toFixed(4)),
      samples: Array.from({ length: 2 * SOLAR_HALF_SPAN_HOURS + 1 }, (_, hour) => {
        const time = firstSampleTime.AddDays(hour / 24);
        return { sun: getPositionKm(Body.Sun, time), moon: getPositionKm(Body.Moon, time) };
      }),
    });
    peak = NextGlobalSolarEclipse(peak).peak;
  }
  return eclipses;
}
