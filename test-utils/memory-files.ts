import { createVirtualFiles } from "@/dev/stand-ins/virtual-files";

import type { FakeDisk } from "./memory-storage";

export function createMemoryFiles(disk: FakeDisk, initialContents?: Map<string, Uint8Array>) {
  const fileContents = new Map(initialContents);
  const uriContents: Uint8Array[] = [];
  const sharedFiles: { name: string; bytes: Uint8Array }[] = [];
  const createUri = (bytes: Uint8Array) => `memory:${uriContents.push(bytes) - 1}`;
  const readUri = (uri: string) => uriContents[Number(uri.replace("memory:", ""))];

  return {
    ...createVirtualFiles({
      createUri,
      readUri: async (uri) => readUri(uri),
      get: async (path) => fileContents.get(path),
      getPaths: async () => [...fileContents.keys()],
      async set(path, bytes) {
        disk.recordWrite();
        fileContents.set(path, bytes);
      },
      async remove(path) {
        disk.recordWrite();
        fileContents.delete(path);
      },
    }),
    fileTransfer: {
      pickFile: async (): Promise<string | null> => null,
      shareArchive: async (uri: string, name: string) =>
        void sharedFiles.push({ name, bytes: readUri(uri) }),
    },
    fileContents,
    sharedFiles,
    createUri,
    readUri,
  };
}
