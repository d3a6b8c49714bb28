import type { Location } from "@/services/locations";

import { HOUR_MS, SECOND_MS } from "./intervals";
import type { EphemerisTables } from "./types";

const RADIANS_PER_DEGREE = Math.PI / 180;
const SIDEREAL_DEGREES_PER_HOUR = 15.0410686;
const EARTH_EQUATORIAL_RADIUS_KM = 6378.137;
const EARTH_POLAR_RADIUS_KM = 6356.752;
const SUN_RADIUS_KM = 695_700;
const MOON_RADIUS_KM = 1737.4;

export type SolarEclipse = EphemerisTables["solarEclipses"][number];

/** Angles in radians, as seen from a location. */
export interface Discs {
  sunRadius: number;
  moonRadius: number;
  separation: number;
}

function getObserverPosition({ lat, lon }: Location, siderealDegrees: number): number[] {
  const axisRatio = EARTH_POLAR_RADIUS_KM / EARTH_EQUATORIAL_RADIUS_KM;
  const reducedLatitude = Math.atan(axisRatio * Math.tan(lat * RADIANS_PER_DEGREE));
  const axisDistance = EARTH_EQUATORIAL_RADIUS_KM * Math.cos(reducedLatitude);
  const angle = (siderealDegrees + lon) * RADIANS_PER_DEGREE;
  return [
    axisDistance * Math.cos(angle),
    axisDistance * Math.sin(angle),
    EARTH_POLAR_RADIUS_KM * Math.sin(reducedLatitude),
  ];
}

function getDotProduct(first: number[], second: number[]): number {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

/** `instant` must be within the samples of `eclipse`, which are interpolated linearly. */
export function getDiscs(eclipse: SolarEclipse, location: Location, instant: number): Discs {
  const { start, siderealDegrees, samples } = eclipse;
  const hours = (instant - start * SECOND_MS) / HOUR_MS;
  const index = Math.min(Math.floor(hours), samples.length - 2);
  const origin = getObserverPosition(location, siderealDegrees + hours * SIDEREAL_DEGREES_PER_HOUR);
  const getPosition = (body: "sun" | "moon"): number[] =>
    samples[index][body].map(
      (value, axis) =>
        value + (samples[index + 1][body][axis] - value) * (hours - index) - origin[axis],
    );

  const sun = getPosition("sun");
  const moon = getPosition("moon");
  const sunDistance = Math.sqrt(getDotProduct(sun, sun));
  const moonDistance = Math.sqrt(getDotProduct(moon, moon));
  return {
    sunRadius: SUN_RADIUS_KM / sunDistance,
    moonRadius: MOON_RADIUS_KM / moonDistance,
    separation: Math.acos(Math.min(1, getDotProduct(sun, moon) / (sunDistance * moonDistance))),
  };
}
