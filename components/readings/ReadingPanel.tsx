import type { ReactElement, ReactNode } from "react";

import { ProgressPanel } from "@/components/ui";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import type { Reading } from "@/services/database";

export function ReadingPanel({
  reading,
  children,
}: {
  reading: Reading;
  children?: ReactNode;
}): ReactElement {
  const { formatExact, formatQuantity } = useNumberFormat();
  const { title, unit, position, total } = reading;
  const isFinished = position === total;
  const completionCount = reading.completionCount + (isFinished ? 1 : 0);
  const status = isFinished ? "Finished" : `Next: ${unit} ${formatExact(position + 1)}`;
  return (
    <ProgressPanel
      title={title}
      value={`${formatExact(position)} of ${formatQuantity(total, unit)}`}
      fraction={position / total}
      caption={
        completionCount > 0
          ? `${status} · ${formatQuantity(completionCount, "full reading")}`
          : status
      }
    >
      {children}
    </ProgressPanel>
  );
}
