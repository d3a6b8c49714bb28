export { removeCachedBackups } from "./cleanup";
export { createBackup, exportBackup } from "./export";
export { UnreadableBackupError, type Backup } from "./format";
export { readBackup, type ValidatedBackup } from "./reader";
export { restoreBackup } from "./restore";
export { summarizePractice, type PracticeSummary } from "./summary";
