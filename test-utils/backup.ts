import { strFromU8 } from "fflate";

import { createBackup, exportBackup, readBackup, restoreBackup } from "@/services/backup";
import { shiftDay } from "@/services/dates";
import { deleteMantra } from "@/services/mantras";
import { saveReading } from "@/services/readings";
import { saveRoutine } from "@/services/routines";
import { createVow } from "@/services/vows";

import { addDailyPractice, addMantra, addPresses, addRecording, launchApp, type App } from "./app";
import { TODAY, YESTERDAY } from "./time";

/** Launches with every kind of record, a recording and an open routine session. */
export async function launchWithEverything(recordingContent = "recording") {
  const app = launchApp();
  const audioPath = await addRecording(app, recordingContent);
  const mantraId = addMantra(app, { name: "ॐ नमः शिवाय", audioPath, dailyGoalMalas: 16 });
  const deletedId = addMantra(app);
  addDailyPractice(app, mantraId, YESTERDAY, 41);
  addDailyPractice(app, deletedId, YESTERDAY, 2);

  const vow = { mantraId, startDate: shiftDay(TODAY, -30), plannedDaily: 108, alreadyCounted: 500 };
  createVow(app, { ...vow, target: 1000 });
  createVow(app, { ...vow, target: 10_000 });
  createVow(app, { ...vow, target: 10_000, mantraId: deletedId });
  deleteMantra(app, deletedId);

  const readingId = saveReading(app, {
    title: "Bhagavad Gita",
    unit: "chapter",
    total: 18,
    position: 3,
  });
  const routineId = saveRoutine(app, {
    name: "Morning",
    steps: [
      { kind: "reading", refId: readingId, target: 1 },
      { kind: "mantra", refId: mantraId, target: 108 },
    ],
  });
  app.database.commit({ settings: { numberFormat: "intl", widgetMantraId: mantraId } });
  app.routineRunner.enterRun(app.routineRunner.createRun(routineId));
  app.routineRunner.markUnitsRead(1);
  addPresses(app, 3);
  return app;
}

export async function exportBytes(app: App) {
  await exportBackup(app);
  return app.device.sharedFiles.at(-1)!.bytes;
}

export async function restoreBytes(app: App, bytes: Uint8Array) {
  await restoreBackup(app, await readBackup(app.device, app.device.createUri(bytes)));
}

/** Returns all that the user has, with each recording's content as text. */
export async function readUserData(app: App) {
  const backup = createBackup(app);
  const uris = await Promise.all(
    backup.mantras.map(({ audioPath }) => audioPath && app.recordings.getUri(audioPath)),
  );
  return { backup, recordings: uris.map((uri) => uri && strFromU8(app.device.readUri(uri))) };
}
