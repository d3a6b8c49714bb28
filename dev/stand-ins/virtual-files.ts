import { unzipSync, zipSync } from "fflate";

import type { ArchiveEntry, Archives, Files } from "@/device/files";

/** Flat storage of file contents by path: IndexedDB in the browser, a Map in tests. */
export interface ByteStore {
  get(path: string): Promise<Uint8Array | undefined>;
  set(path: string, bytes: Uint8Array): Promise<void>;
  remove(path: string): Promise<void>;
  getPaths(): Promise<string[]>;
  readUri(uri: string): Promise<Uint8Array>;
  createUri(bytes: Uint8Array): string;
}

/** A file system with real zip archives, on top of `store`. */
export function createVirtualFiles(store: ByteStore): { files: Files; archives: Archives } {
  async function readBytes(path: string): Promise<Uint8Array> {
    const bytes = await store.get(path);
    if (!bytes) throw new Error(`ENOENT: ${path}`);
    return bytes;
  }

  /** Returns the paths under `directory`, relative to it. */
  async function listDescendants(directory: string): Promise<string[]> {
    const paths = await store.getPaths();
    return paths
      .filter((path) => path.startsWith(`${directory}/`))
      .map((path) => path.slice(directory.length + 1));
  }

  const files: Files = {
    async getUri(path) {
      const bytes = await store.get(path);
      return bytes ? store.createUri(bytes) : null;
    },
    async listNames(directory) {
      const descendants = await listDescendants(directory);
      return [...new Set(descendants.map((path) => path.split("/")[0]))];
    },
    readText: async (path) => new TextDecoder().decode(await readBytes(path)),
    readPrefix: async (path, byteCount) => (await readBytes(path)).slice(0, byteCount),
    writeText: (path, text) => store.set(path, new TextEncoder().encode(text)),
    getSize: async (path) => (await readBytes(path)).length,
    copy: async (sourcePath, destinationPath) =>
      store.set(destinationPath, await readBytes(sourcePath)),
    importFile: async (sourceUri, destinationPath) =>
      store.set(destinationPath, await store.readUri(sourceUri)),
    async remove(path) {
      for (const storedPath of await store.getPaths()) {
        if (storedPath === path || storedPath.startsWith(`${path}/`))
          await store.remove(storedPath);
      }
    },
  };

  const archives: Archives = {
    async create(directory, archivePath) {
      const contents: Record<string, Uint8Array> = {};
      for (const name of await listDescendants(directory))
        contents[name] = await readBytes(`${directory}/${name}`);
      await store.set(archivePath, zipSync(contents, { level: 1 }));
    },
    async listEntries(archivePath) {
      const entries: ArchiveEntry[] = [];
      unzipSync(await readBytes(archivePath), {
        filter({ name, originalSize }) {
          if (!name.endsWith("/")) entries.push({ name, size: originalSize });
          return false;
        },
      });
      return entries;
    },
    async extract(archivePath, entryNames, directory) {
      const contents = unzipSync(await readBytes(archivePath), {
        filter: ({ name }) => entryNames.includes(name),
      });
      for (const [name, bytes] of Object.entries(contents))
        await store.set(`${directory}/${name}`, bytes);
    },
  };

  return { files, archives };
}
