import type { Core } from "@/services/core";
import { indexById, type Mantra } from "@/services/database";
import { removeRoutineSteps } from "@/services/routines/records";
import { listActiveVows, toAbandonedVow } from "@/services/vows";

import type { MantraDraft } from "./form";

/** Stores `draft` over the mantra `id`, or as a new one that Today then offers. Returns the id. */
export function saveMantra(
  { database, device }: Core,
  draft: MantraDraft,
  id = device.system.createId(),
): string {
  const existing: Mantra | undefined = database.store.getState().mantras[id];
  const createdAt = existing?.createdAt ?? new Date(device.clock.getTime()).toISOString();
  database.commit({
    mantras: { [id]: { ...draft, id, createdAt } },
    settings: existing ? undefined : { lastMantraId: id },
  });
  return id;
}

/** Keeps the sessions; abandons the active vows, removes the routine steps and clears the widget. */
export function deleteMantra({ database, counting, environment }: Core, mantraId: string): void {
  counting.closeSessions();
  const data = database.store.getState();
  const today = environment.refreshToday();
  const vows = listActiveVows(data, mantraId).map((vow) => toAbandonedVow(vow, data.totals, today));
  database.commit({
    ...removeRoutineSteps(data, { kind: "mantra", refId: mantraId }),
    mantras: { [mantraId]: null },
    vows: indexById(vows),
    settings: data.settings.widgetMantraId === mantraId ? { widgetMantraId: null } : undefined,
  });
}
