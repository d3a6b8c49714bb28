import { z } from "zod";

import type { KeyValueStore } from "@/device/storage";

import { applyWrites, tryWrite, type Writes } from "./transactions";

/*
 * All keys of one dataset share the prefix "g<generation>/". The newest generation that has a
 * manifest is current, so a restore takes effect with the single write of its manifest.
 */

export const FORMAT_VERSION = 1;
export const manifestSchema = z.object({ formatVersion: z.int().positive() });

export class NewerFormatError extends Error {
  constructor(formatVersion: number) {
    super(`Stored formatVersion ${formatVersion} is newer than ${FORMAT_VERSION}`);
  }
}

export function getKeyPrefix(generation: number): string {
  return `g${generation}/`;
}

export function getManifestKey(generation: number): string {
  return `${getKeyPrefix(generation)}manifest`;
}

export function createManifestWrites(generation: number): Writes {
  return { [getManifestKey(generation)]: JSON.stringify({ formatVersion: FORMAT_VERSION }) };
}

function listGenerations(keys: string[]): number[] {
  const generations = keys.flatMap((key) => /^g(\d+)\//.exec(key)?.[1] ?? []);
  return [...new Set(generations)].map(Number).sort((a, b) => a - b);
}

export function findCurrentGeneration(history: KeyValueStore): number {
  const keys = history.getKeys();
  const generations = listGenerations(keys);
  const complete = generations.filter((generation) => keys.includes(getManifestKey(generation)));
  // With the manifest lost, the oldest keys are the user's; newer ones are an unfinished restore.
  return complete.at(-1) ?? generations.at(0) ?? 1;
}

/** Removes every generation but `currentGeneration`. Returns false if a removal failed. */
export function removeOtherGenerations(store: KeyValueStore, currentGeneration: number): boolean {
  const currentPrefix = getKeyPrefix(currentGeneration);
  const staleKeys = store
    .getKeys()
    .filter((key) => !key.startsWith(currentPrefix) && /^g\d+\//.test(key));
  return tryWrite(() =>
    applyWrites(store, Object.fromEntries(staleKeys.map((key) => [key, null]))),
  );
}
