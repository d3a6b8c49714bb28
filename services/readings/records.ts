import type { Core } from "@/services/core";
import type { Data, Reading } from "@/services/database";
import { removeRoutineSteps } from "@/services/routines/records";

import type { ReadingDraft } from "./form";
import { moveReading, restartReading } from "./position";

export function listReadings({ readings }: Pick<Data, "readings">): Reading[] {
  return Object.values(readings).sort((a, b) => a.title.localeCompare(b.title));
}

/** Stores `draft` as a new reading, or over the reading `id`. Returns the id. */
export function saveReading(
  { database, device }: Core,
  draft: ReadingDraft,
  id = device.system.createId(),
): string {
  const completionCount = database.store.getState().readings[id]?.completionCount ?? 0;
  const updatedAt = new Date(device.clock.getTime()).toISOString();
  database.commit({ readings: { [id]: { ...draft, id, completionCount, updatedAt } } });
  return id;
}

export function setReadingPosition({ database, device }: Core, id: string, position: number): void {
  const reading = database.store.getState().readings[id];
  database.commit({
    readings: { [id]: moveReading(reading, position, device.clock) },
  });
}

export function beginReadingAgain({ database, device }: Core, id: string): void {
  database.commit({
    readings: { [id]: restartReading(database.store.getState().readings[id], device.clock) },
  });
}

export function deleteReading({ database }: Core, id: string): void {
  database.commit({
    ...removeRoutineSteps(database.store.getState(), { kind: "reading", refId: id }),
    readings: { [id]: null },
  });
}
