import type { ReactElement } from "react";

import { Banner, Button, Sheet, SheetMessage } from "@/components/ui";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { useRestore, type RestoreState } from "@/hooks/useRestore";
import type { ValidatedBackup } from "@/services/backup";
import { formatShortDate, toDayKey } from "@/services/dates";

import { BackupComparison } from "./BackupComparison";
import { WorkProgress } from "./WorkProgress";

const TITLES: Record<RestoreState["phase"], string> = {
  reading: "Checking the backup",
  confirming: "Restore this backup?",
  restoring: "Restoring",
  unreadable: "This backup could not be read",
  failed: "This backup could not be restored",
};

function BackupDetails({ backup, missingRecordingCount }: ValidatedBackup): ReactElement {
  const { formatQuantity } = useNumberFormat();
  const date = formatShortDate(toDayKey(new Date(backup.exportedAt)));
  return (
    <>
      <SheetMessage>{`It was made on ${date}, and will take the place of everything in Smarani on this phone.`}</SheetMessage>
      <BackupComparison backup={backup} />
      {missingRecordingCount > 0 && (
        <Banner
          message={`The file lacks ${formatQuantity(missingRecordingCount, "recording")}. Everything else can be restored.`}
        />
      )}
    </>
  );
}

interface RestoreFlowProps {
  renderTrigger: (props: { label: string; onPress: () => void }) => ReactElement;
}

/** One sheet serves every phase, because iOS cannot present a modal while another is closing. */
export function RestoreFlow({ renderTrigger }: RestoreFlowProps): ReactElement {
  const { state, chooseBackup, replaceData, closeRestore } = useRestore();
  return (
    <>
      {renderTrigger({ label: "Restore backup", onPress: chooseBackup })}
      {state && (
        <Sheet title={TITLES[state.phase]} onClose={"fraction" in state ? undefined : closeRestore}>
          {"fraction" in state && <WorkProgress fraction={state.fraction} />}
          {state.phase === "confirming" && (
            <>
              <BackupDetails {...state.validated} />
              <Button label="Replace" onPress={() => replaceData(state.validated)} />
              <Button label="Cancel" variant="plain" onPress={closeRestore} />
            </>
          )}
          {"reason" in state && (
            <>
              <Banner tone="error" message={state.reason} />
              <SheetMessage>Nothing on this phone has changed.</SheetMessage>
              <Button label="OK" onPress={closeRestore} />
            </>
          )}
        </Sheet>
      )}
    </>
  );
}
