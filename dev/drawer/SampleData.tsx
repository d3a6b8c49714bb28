import type { ReactElement } from "react";

import { ListGroup, ListRow } from "@/components/ui";
import { restoreBackup } from "@/services/backup";

import { createSampleBackup, type SampleOptions } from "../sample-data";
import { getServices } from "../services";

function loadSample(options: Omit<SampleOptions, "today" | "sessionsPerDay">): void {
  const services = getServices();
  const backup = createSampleBackup({
    ...options,
    sessionsPerDay: 3,
    today: services.environment.refreshToday(),
  });
  restoreBackup(services, { backup, recordingPaths: new Map() }).catch(
    services.notices.reportError,
  );
}

export function SampleData(): ReactElement {
  return (
    <ListGroup title="Sample data" footer="Replaces everything stored in this browser.">
      <ListRow title="Load six months" onPress={() => loadSample({ dayCount: 180, vowCount: 2 })} />
      <ListRow
        title="Load ten years"
        onPress={() => loadSample({ dayCount: 3650, vowCount: 20 })}
      />
    </ListGroup>
  );
}
