import type { Device } from "@/device";
import type { ArchiveEntry } from "@/device/files";
import { sumValues } from "@/services/numbers";
import { createFileName, isSafeFileName } from "@/services/recordings";

import {
  BACKUP_JSON_NAME,
  MAX_BACKUP_BYTES,
  MAX_JSON_BYTES,
  MEGABYTE,
  UnreadableBackupError,
  type Backup,
} from "./format";
import type { ProgressListener } from "./progress";
import { parseBackup } from "./validation";

export const IMPORT_DIRECTORY = "cache/import";
// A plain name, because the zip library does not decode percent escapes in a URI.
const PICKED_PATH = `${IMPORT_DIRECTORY}/picked.zip`;
const UNPACKED_DIRECTORY = `${IMPORT_DIRECTORY}/unpacked`;

/** A validated backup whose recordings are unpacked in the cache. */
export interface ValidatedBackup {
  backup: Backup;
  /** Paths of the unpacked recordings, by the `audioPath` that their mantra now has. */
  recordingPaths: Map<string, string>;
  missingRecordingCount: number;
}

function assertSize(byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) {
    throw new UnreadableBackupError(
      `It is larger than the limit of ${maxByteCount / MEGABYTE} MB.`,
    );
  }
}

function getBaseName(path: string): string {
  return path.split(/[/\\]/).at(-1) ?? "";
}

/** Rejects names that could leave the unpack directory, and the metadata that macOS adds. */
function isUsableEntry({ name }: ArchiveEntry): boolean {
  return name.split(/[/\\]/).every((segment) => !["", "..", "__MACOSX"].includes(segment));
}

async function listEntries({ archives }: Device): Promise<ArchiveEntry[]> {
  try {
    return (await archives.listEntries(PICKED_PATH)).filter(isUsableEntry);
  } catch (error) {
    throw new UnreadableBackupError("The file is cut short or damaged.", error);
  }
}

async function extractEntries({ archives }: Device, entries: ArchiveEntry[]): Promise<void> {
  try {
    await archives.extract(
      PICKED_PATH,
      entries.map(({ name }) => name),
      UNPACKED_DIRECTORY,
    );
  } catch (error) {
    throw new UnreadableBackupError(
      "It could not be unpacked. The file may be damaged, or this phone may be out of space.",
      error,
    );
  }
}

/** Unpacks backup.json and returns its path. */
async function extractJson(device: Device, entries: ArchiveEntry[]): Promise<string> {
  const jsonEntries = entries.filter(({ name }) => getBaseName(name) === BACKUP_JSON_NAME);
  if (jsonEntries.length === 0) {
    throw new UnreadableBackupError(`It is not a Smarani backup: it holds no ${BACKUP_JSON_NAME}.`);
  }
  if (jsonEntries.length > 1) {
    throw new UnreadableBackupError("It holds more than one backup. Zip only the one you want.");
  }
  assertSize(jsonEntries[0].size, MAX_JSON_BYTES);
  await extractEntries(device, jsonEntries);
  return `${UNPACKED_DIRECTORY}/${jsonEntries[0].name}`;
}

async function extractRecordings(
  device: Device,
  backup: Backup,
  entries: ArchiveEntry[],
): Promise<ValidatedBackup> {
  const recordingPaths = new Map<string, string>();
  const usedEntries = new Set<ArchiveEntry>();
  let missingRecordingCount = 0;

  const mantras = backup.mantras.map((mantra) => {
    if (!mantra.audioPath) return { ...mantra, audioPath: null };
    const baseName = getBaseName(mantra.audioPath);
    const audioPath = isSafeFileName(baseName)
      ? baseName
      : createFileName(device.system.createId(), baseName);
    const entry = entries.find(({ name }) => getBaseName(name) === baseName);
    if (entry) {
      usedEntries.add(entry);
      recordingPaths.set(audioPath, `${UNPACKED_DIRECTORY}/${entry.name}`);
    } else {
      missingRecordingCount += 1;
    }
    return { ...mantra, audioPath };
  });

  if (usedEntries.size > 0) await extractEntries(device, [...usedEntries]);
  return { backup: { ...backup, mantras }, recordingPaths, missingRecordingCount };
}

/** Validates the zip or JSON file at `uri` without touching the user's data. Throws UnreadableBackupError. */
export async function readBackup(
  device: Device,
  uri: string,
  onProgress?: ProgressListener,
): Promise<ValidatedBackup> {
  const { files } = device;
  await files.remove(IMPORT_DIRECTORY);
  await files.importFile(uri, PICKED_PATH);
  assertSize(await files.getSize(PICKED_PATH), MAX_BACKUP_BYTES);

  // The content decides, because files get renamed.
  const isArchive = String.fromCharCode(...(await files.readPrefix(PICKED_PATH, 2))) === "PK";
  const entries = isArchive ? await listEntries(device) : [];
  assertSize(sumValues(entries.map(({ size }) => size)), MAX_BACKUP_BYTES);
  const jsonPath = isArchive ? await extractJson(device, entries) : PICKED_PATH;
  assertSize(await files.getSize(jsonPath), MAX_JSON_BYTES);

  // iOS refuses to read a file that is not text.
  const text = await files.readText(jsonPath).catch((error: unknown) => {
    throw new UnreadableBackupError("It is not a Smarani backup.", error);
  });
  return extractRecordings(device, await parseBackup(text, device.clock, onProgress), entries);
}
