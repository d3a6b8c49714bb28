import { useState } from "react";

import {
  readBackup,
  removeCachedBackups,
  restoreBackup,
  UnreadableBackupError,
  type ValidatedBackup,
} from "@/services/backup";

import { useNumberFormat } from "./useNumberFormat";
import { useServices } from "./useServices";

const OUT_OF_SPACE_REASON = "This phone may be out of space.";

export type RestoreState =
  | { phase: "reading" | "restoring"; fraction: number }
  | { phase: "confirming"; validated: ValidatedBackup }
  | { phase: "unreadable" | "failed"; reason: string };

interface Restore {
  state: RestoreState | null;
  chooseBackup(): Promise<void>;
  replaceData(validated: ValidatedBackup): Promise<void>;
  closeRestore(): void;
}

export function useRestore(): Restore {
  const services = useServices();
  const { device, notices } = services;
  const { formatQuantity } = useNumberFormat();
  const [state, setState] = useState<RestoreState | null>(null);

  function closeRestore(): void {
    setState(null);
    void removeCachedBackups(device.files);
  }

  async function chooseBackup(): Promise<void> {
    try {
      const uri = await device.fileTransfer.pickFile();
      if (uri === null) return;
      const showProgress = (fraction: number): void => setState({ phase: "reading", fraction });
      showProgress(0);
      setState({ phase: "confirming", validated: await readBackup(device, uri, showProgress) });
    } catch (error) {
      const reason =
        error instanceof UnreadableBackupError
          ? error.reason
          : `The file could not be opened. ${OUT_OF_SPACE_REASON}`;
      setState({ phase: "unreadable", reason });
    }
  }

  async function replaceData(validated: ValidatedBackup): Promise<void> {
    const showProgress = (fraction: number): void => setState({ phase: "restoring", fraction });
    showProgress(0);
    try {
      await restoreBackup(services, validated, showProgress);
    } catch {
      setState({ phase: "failed", reason: OUT_OF_SPACE_REASON });
      return;
    }
    const { missingRecordingCount } = validated;
    notices.showInfo(
      missingRecordingCount === 0
        ? "Backup restored"
        : `Backup restored, except for ${formatQuantity(missingRecordingCount, "missing recording")}`,
    );
    closeRestore();
  }

  return { state, chooseBackup, replaceData, closeRestore };
}
