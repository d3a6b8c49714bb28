import type { Core } from "@/services/core";
import { getRecordingsDirectory, type Recordings } from "@/services/recordings";

import { toChangeBatches } from "./conversion";
import { forEachWithProgress, type ProgressListener } from "./progress";
import type { ValidatedBackup } from "./reader";

/** Replaces all data and recordings. If it throws or the app is killed, the old ones are intact. */
export async function restoreBackup(
  { device, database, counting, recordings }: Core & { recordings: Recordings },
  { backup, recordingPaths }: Pick<ValidatedBackup, "backup" | "recordingPaths">,
  onProgress?: ProgressListener,
): Promise<void> {
  counting.endSession();
  await recordings.runExclusively(async () => {
    try {
      const staged = database.stageGeneration();
      const directory = getRecordingsDirectory(staged.generation);
      await device.files.remove(directory);
      for (const [fileName, sourcePath] of recordingPaths) {
        await device.files.copy(sourcePath, `${directory}/${fileName}`);
      }
      await forEachWithProgress(device.clock, toChangeBatches(backup), staged.write, onProgress);
      staged.activate();
    } finally {
      database.removeInactiveGenerations();
    }
  });
}
