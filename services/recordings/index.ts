import pLimit from "p-limit";

import type { Core } from "@/services/core";

const ROOT_DIRECTORY = "documents/recordings";
/** Where expo-audio leaves an unfinished take after a kill, on Android and on iOS. */
const RECORDER_CACHE_DIRECTORIES = ["cache/Audio", "cache/ExpoAudio"];

const SAFE_FILE_NAME = /^[\w-]{1,100}\.\w{1,5}$/;

export function isSafeFileName(fileName: string): boolean {
  return SAFE_FILE_NAME.test(fileName);
}

/** Returns a file name made of `id` and the extension of `sourceName`. */
export function createFileName(id: string, sourceName: string): string {
  return `${id}${/\.\w{1,5}$/.exec(sourceName)?.[0] ?? ".m4a"}`;
}

export function getRecordingsDirectory(generation: number): string {
  return `${ROOT_DIRECTORY}/g${generation}`;
}

export interface Recordings {
  /** Returns null if the file is missing. */
  getUri(fileName: string): Promise<string | null>;
  /** Stores a new take and returns its file name. It is kept until `releaseDrafts`. */
  addDraft(sourceUri: string): Promise<string>;
  /** Deletes the takes that no mantra was saved with. */
  releaseDrafts(): Promise<void>;
  /** Runs `task` while no file is being deleted, and deletes unreferenced files afterwards. */
  runExclusively<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createRecordings({ device, database }: Core): Recordings {
  const { files } = device;
  const runSerially = pLimit(1);
  const draftNames = new Set<string>();
  const getDirectory = (): string => getRecordingsDirectory(database.getGeneration());

  async function removeUnreferencedFiles(): Promise<void> {
    const directory = getDirectory();
    for (const name of await files.listNames(ROOT_DIRECTORY)) {
      if (`${ROOT_DIRECTORY}/${name}` !== directory)
        await files.remove(`${ROOT_DIRECTORY}/${name}`);
    }
    // A damaged mantra record may be the only reference to its recording.
    if (database.quarantine.store.getState().recordKeys.some((key) => key.startsWith("mantras/")))
      return;

    for (const name of await files.listNames(directory)) {
      const mantras = Object.values(database.store.getState().mantras);
      const isReferenced =
        draftNames.has(name) || mantras.some(({ audioPath }) => audioPath === name);
      if (!isReferenced) await files.remove(`${directory}/${name}`);
    }
  }

  /** A failure leaves an orphan that the next sweep removes, so it is not reported. */
  async function sweepFiles(): Promise<void> {
    await Promise.allSettled([runSerially(removeUnreferencedFiles)]);
  }

  database.store.subscribe(({ mantras }, previous) => mantras !== previous.mantras && sweepFiles());
  void Promise.allSettled(RECORDER_CACHE_DIRECTORIES.map(files.remove));
  void sweepFiles();

  return {
    getUri: async (fileName) =>
      isSafeFileName(fileName) ? files.getUri(`${getDirectory()}/${fileName}`) : null,
    async addDraft(sourceUri) {
      const fileName = createFileName(device.system.createId(), sourceUri);
      draftNames.add(fileName);
      await runSerially(() => files.importFile(sourceUri, `${getDirectory()}/${fileName}`));
      return fileName;
    },
    releaseDrafts() {
      draftNames.clear();
      return sweepFiles();
    },
    runExclusively: (task) => runSerially(task).finally(sweepFiles),
  };
}
