import { useState, type ReactElement } from "react";

import { ListGroup, ListRow, Sheet } from "@/components/ui";
import { useServices } from "@/hooks/useServices";
import { useSetting } from "@/hooks/useSettings";
import { exportBackup } from "@/services/backup";
import { formatShortDate, toDayKey } from "@/services/dates";

import { RestoreFlow } from "./RestoreFlow";
import { WorkProgress } from "./WorkProgress";

export function BackupSettings(): ReactElement {
  const services = useServices();
  const lastExportAt = useSetting("lastExportAt");
  const [exportFraction, setExportFraction] = useState<number | null>(null);

  async function handleExport(): Promise<void> {
    setExportFraction(0);
    try {
      await exportBackup(services, setExportFraction);
    } catch {
      services.notices.showError("The backup could not be made. This phone may be out of space.");
    }
    setExportFraction(null);
  }

  return (
    <>
      <ListGroup
        title="Backup"
        footer="Your practice is only on this phone until you export it. The file holds your mantras’ names and recordings, so share it with care."
      >
        <ListRow
          icon="export"
          title="Export backup"
          subtitle={
            lastExportAt
              ? `Last exported ${formatShortDate(toDayKey(new Date(lastExportAt)))}`
              : "Never exported"
          }
          onPress={handleExport}
        />
        <RestoreFlow
          renderTrigger={({ label, onPress }) => (
            <ListRow icon="restore" title={label} onPress={onPress} />
          )}
        />
      </ListGroup>
      {exportFraction !== null && (
        <Sheet title="Making your backup">
          <WorkProgress fraction={exportFraction} />
        </Sheet>
      )}
    </>
  );
}
