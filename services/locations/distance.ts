import type { Coordinates } from "./types";

const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Returns the cosine of the great-circle angle, which is larger for nearer points. */
function getProximity(first: Coordinates, second: Coordinates): number {
  const firstLatitude = toRadians(first.lat);
  const secondLatitude = toRadians(second.lat);
  return (
    Math.sin(firstLatitude) * Math.sin(secondLatitude) +
    Math.cos(firstLatitude) * Math.cos(secondLatitude) * Math.cos(toRadians(first.lon - second.lon))
  );
}

/** `candidates` must not be empty. */
export function findNearest<Point extends Coordinates>(
  origin: Coordinates,
  candidates: Point[],
): Point {
  return candidates.reduce((nearest, candidate) =>
    getProximity(origin, candidate) > getProximity(origin, nearest) ? candidate : nearest,
  );
}
