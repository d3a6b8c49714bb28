import type { Core } from "@/services/core";
import { listDailyTotals, tryWrite } from "@/services/database";
import { toDayKey } from "@/services/dates";
import { listMonthSessions, listSessionMonths } from "@/services/history";
import { getRecordingsDirectory } from "@/services/recordings";

import { BACKUP_JSON_NAME, SCHEMA_VERSION, type Backup } from "./format";
import { forEachWithProgress, type ProgressListener } from "./progress";

export const EXPORT_DIRECTORY = "cache/export";
const CONTENT_DIRECTORY = `${EXPORT_DIRECTORY}/content`;

/** Returns everything as of this moment, with the open session and unsaved presses. */
export function createBackup(core: Core): Backup {
  const data = core.counting.getLiveData();
  const exportedAt = new Date(core.device.clock.getTime()).toISOString();
  return {
    schemaVersion: SCHEMA_VERSION,
    exportedAt,
    mantras: Object.values(data.mantras),
    sessions: listSessionMonths(core).flatMap((month) => listMonthSessions(core, month)),
    dailyTotals: listDailyTotals(data.totals),
    vows: Object.values(data.vows),
    routines: Object.values(data.routines),
    routineRuns: [...core.database.listArchivedRuns(), ...Object.values(data.routineRuns)],
    readings: Object.values(data.readings),
    badges: Object.values(data.badges),
    settings: { ...data.settings, lastExportAt: exportedAt },
  };
}

async function copyRecordings({ device, database }: Core, { mantras }: Backup): Promise<void> {
  const directory = getRecordingsDirectory(database.getGeneration());
  for (const name of await device.files.listNames(directory)) {
    if (mantras.some(({ audioPath }) => audioPath === name)) {
      await device.files.copy(`${directory}/${name}`, `${CONTENT_DIRECTORY}/recordings/${name}`);
    }
  }
}

/** Packs a backup and opens the share sheet. */
export async function exportBackup(core: Core, onProgress?: ProgressListener): Promise<void> {
  const { device, database } = core;
  const { files } = device;
  // Reading ahead in slices leaves the snapshot below little to do, and it must be synchronous.
  await forEachWithProgress(
    device.clock,
    listSessionMonths(core),
    database.getSessions,
    onProgress,
  );
  const backup = createBackup(core);
  const fileName = `smarani-${toDayKey(new Date(backup.exportedAt))}.zip`;
  const archivePath = `${EXPORT_DIRECTORY}/${fileName}`;

  await files.remove(EXPORT_DIRECTORY);
  try {
    await files.writeText(`${CONTENT_DIRECTORY}/${BACKUP_JSON_NAME}`, JSON.stringify(backup));
    await copyRecordings(core, backup);
    await device.archives.create(CONTENT_DIRECTORY, archivePath);
  } finally {
    await files.remove(CONTENT_DIRECTORY);
  }

  const uri = await files.getUri(archivePath);
  if (uri === null) throw new Error(`Archive ${archivePath} was not created`);
  // The archive stays until the next launch: the receiving app may read it after the sheet closes.
  await device.fileTransfer.shareArchive(uri, fileName);
  tryWrite(() => database.commit({ settings: { lastExportAt: backup.exportedAt } }));
}
