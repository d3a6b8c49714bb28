import type { ReactElement } from "react";

import { ProgressPanel } from "@/components/ui";

export function WorkProgress({ fraction }: { fraction: number }): ReactElement {
  return (
    <ProgressPanel
      title="Keep Smarani open"
      value={`${Math.floor(fraction * 100)}%`}
      fraction={fraction}
    />
  );
}
