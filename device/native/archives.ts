import { listContents, unzip, zip } from "react-native-zip-archive";

import type { Archives } from "../files";
import { resolveUri } from "./files";

/** The library strips "file://" but does not decode percent escapes. */
function resolvePath(path: string): string {
  return decodeURIComponent(resolveUri(path));
}

export const archives: Archives = {
  async create(directory, archivePath) {
    await zip(resolvePath(directory), resolvePath(archivePath));
  },
  async listEntries(archivePath) {
    const entries = await listContents(resolvePath(archivePath));
    return entries
      .filter(({ isDirectory }) => !isDirectory)
      .map(({ path, size }) => ({ name: path, size }));
  },
  async extract(archivePath, entryNames, directory) {
    await unzip(resolvePath(archivePath), resolvePath(directory), { entries: entryNames });
  },
};
