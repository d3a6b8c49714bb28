/** The app's private files. A path starts with "documents/" or "cache/"; parents are created as needed. */
export interface Files {
  /** Returns a URI that can be played or shared, or null if the file does not exist. */
  getUri(path: string): Promise<string | null>;
  /** Returns the names in `directory`; none if it does not exist. */
  listNames(directory: string): Promise<string[]>;
  readText(path: string): Promise<string>;
  /** Returns the first `byteCount` bytes, or fewer if the file is shorter. */
  readPrefix(path: string, byteCount: number): Promise<Uint8Array>;
  writeText(path: string, text: string): Promise<void>;
  getSize(path: string): Promise<number>;
  copy(sourcePath: string, destinationPath: string): Promise<void>;
  /** Moves in a temporary file that the recorder or the document picker made. */
  importFile(sourceUri: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree, if it exists. */
  remove(path: string): Promise<void>;
}

export interface ArchiveEntry {
  name: string;
  /** Uncompressed size in bytes, as the archive declares it. */
  size: number;
}

export interface Archives {
  /** Packs the contents of `directory`. */
  create(directory: string, archivePath: string): Promise<void>;
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  /** Unpacks only `entryNames`, each to that name under `directory`. */
  extract(archivePath: string, entryNames: string[], directory: string): Promise<void>;
}

/** Moves files between the app and the rest of the phone. */
export interface FileTransfer {
  /** Returns the URI of a temporary copy, or null if the user cancelled. */
  pickFile(): Promise<string | null>;
  shareArchive(uri: string, fileName: string): Promise<void>;
}
