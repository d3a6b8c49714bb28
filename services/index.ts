import type { Device } from "@/device";

import { removeCachedBackups } from "./backup";
import type { Core } from "./core";
import { createCounting } from "./counting";
import { openDatabase } from "./database";
import { createEnvironment } from "./environment";
import { createInputs, type Inputs } from "./inputs";
import { createNotices } from "./notices";
import { createRecordings, type Recordings } from "./recordings";
import { createReminders, type Reminders } from "./reminders";
import { createRoutineRunner, type RoutineRunner } from "./routines";
import { startWidgetUpdates } from "./widget";

export interface Services extends Core {
  inputs: Inputs;
  routineRunner: RoutineRunner;
  recordings: Recordings;
  reminders: Reminders;
}

/** Opens the stored data and starts every service. None of them needs a mounted screen. */
export function createServices(device: Device): Services {
  const base = {
    device,
    database: openDatabase(device),
    environment: createEnvironment(device),
    notices: createNotices(),
  };
  const core: Core = { ...base, counting: createCounting(base) };

  if (device.widget) startWidgetUpdates(core, device.widget);
  void removeCachedBackups(device.files);

  return {
    ...core,
    // Inputs listen before the runner, so a step's cue starts before its session closes.
    inputs: createInputs(core),
    routineRunner: createRoutineRunner(core),
    recordings: createRecordings(core),
    reminders: createReminders(core),
  };
}
