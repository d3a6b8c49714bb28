import type { ReactElement } from "react";

import { HighlightPanel } from "@/components/calendar/HighlightPanel";
import { Screen } from "@/components/ui";

export default function TodayRoute(): ReactElement {
  return (
    <Screen title="Today">
      <HighlightPanel />
    </Screen>
  );
}
