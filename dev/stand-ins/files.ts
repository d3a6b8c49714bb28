import { del, get, keys, set } from "idb-keyval";

import type { Device } from "@/device";
import { fileTransfer } from "@/device/native/file-transfer";

import { assertFreeSpace } from "./storage";
import { createVirtualFiles, type ByteStore } from "./virtual-files";

const indexedDbStore: ByteStore = {
  get,
  async set(path, bytes) {
    assertFreeSpace();
    await set(path, bytes);
  },
  remove: del,
  getPaths: () => keys<string>(),
  readUri: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  createUri: (bytes) => URL.createObjectURL(new Blob([bytes.slice()])),
};

async function downloadFile(uri: string, fileName: string): Promise<void> {
  Object.assign(document.createElement("a"), { href: uri, download: fileName }).click();
}

export function createBrowserFiles(): Pick<Device, "files" | "archives" | "fileTransfer"> {
  return {
    ...createVirtualFiles(indexedDbStore),
    fileTransfer: { ...fileTransfer, shareArchive: downloadFile },
  };
}
