import { Directory, File, FileMode, Paths } from "expo-file-system";

import type { Files } from "../files";

export function resolveUri(path: string): string {
  const [root, ...segments] = path.split("/");
  return Paths.join(root === "documents" ? Paths.document : Paths.cache, ...segments);
}

function getFile(path: string): File {
  return new File(resolveUri(path));
}

/** Returns the file at `path` after creating its parent directories. */
function prepareFile(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const files: Files = {
  async getUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },
  async listNames(path) {
    const directory = new Directory(resolveUri(path));
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  readText: async (path) => getFile(path).text(),
  async readPrefix(path, byteCount) {
    const handle = getFile(path).open(FileMode.ReadOnly);
    try {
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },
  writeText: async (path, text) => prepareFile(path).write(text),
  getSize: async (path) => getFile(path).size,
  copy: async (sourcePath, destinationPath) =>
    getFile(sourcePath).copy(prepareFile(destinationPath)),
  importFile: async (sourceUri, destinationPath) =>
    new File(sourceUri).move(prepareFile(destinationPath)),
  async remove(path) {
    const uri = resolveUri(path);
    const { exists, isDirectory } = Paths.info(uri);
    if (!exists) return;
    if (isDirectory) new Directory(uri).delete();
    else new File(uri).delete();
  },
};
