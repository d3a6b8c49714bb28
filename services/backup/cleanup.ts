import type { Files } from "@/device/files";

import { EXPORT_DIRECTORY } from "./export";
import { IMPORT_DIRECTORY } from "./reader";

/** Deletes cached copies of backups, which hold names and recordings. A failure is retried at launch. */
export async function removeCachedBackups(files: Files): Promise<void> {
  await Promise.allSettled([files.remove(IMPORT_DIRECTORY), files.remove(EXPORT_DIRECTORY)]);
}
