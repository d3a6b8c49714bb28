import type { Clock } from "@/device/system";
import type { Reading } from "@/services/database";

/** Returns `reading` at `position`, limited to the range from 0 to its total. */
export function moveReading(reading: Reading, position: number, clock: Clock): Reading {
  return {
    ...reading,
    position: Math.max(0, Math.min(reading.total, position)),
    updatedAt: new Date(clock.getTime()).toISOString(),
  };
}

/** Returns the finished `reading` back at its start, with the completion counted. */
export function restartReading(reading: Reading, clock: Clock): Reading {
  return moveReading({ ...reading, completionCount: reading.completionCount + 1 }, 0, clock);
}

/** Returns `reading` after `unitCount` more units, beginning again whenever it passes the end. */
export function advanceReadingCyclically(
  reading: Reading,
  unitCount: number,
  clock: Clock,
): Reading {
  const restartCount = Math.floor((reading.position + unitCount - 1) / reading.total);
  const position = reading.position + unitCount - restartCount * reading.total;
  return moveReading(
    { ...reading, completionCount: reading.completionCount + restartCount },
    position,
    clock,
  );
}
