import { getDayCount, type Data, type Mantra } from "@/services/database";
import type { DayKey } from "@/services/dates";
import { sumValues } from "@/services/numbers";

const DELETED_MANTRA_NAME = "(deleted mantra)";

export function getMantraName({ mantras }: Pick<Data, "mantras">, mantraId: string): string {
  return mantras[mantraId]?.name ?? DELETED_MANTRA_NAME;
}

/** Returns the mantras in order of creation. */
export function listMantras({ mantras }: Pick<Data, "mantras">): Mantra[] {
  return Object.values(mantras).sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1));
}

export function listSelectableMantras(data: Pick<Data, "mantras">): Mantra[] {
  return listMantras(data).filter(({ archived }) => !archived);
}

/** Returns the mantra used last, or else the first. */
export function getDefaultMantra(data: Pick<Data, "mantras" | "settings">): Mantra | undefined {
  const mantras = listSelectableMantras(data);
  return mantras.find(({ id }) => id === data.settings.lastMantraId) ?? mantras.at(0);
}

/** Returns the completed malas of `mantras` on `day`, each by its own mala size. */
export function getDayMalaCount(
  { totals }: Pick<Data, "totals">,
  day: DayKey,
  mantras: Mantra[],
): number {
  return sumValues(
    mantras.map(({ id, malaSize }) => Math.floor(getDayCount(totals, day, id) / malaSize)),
  );
}
