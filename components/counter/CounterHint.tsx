import type { ReactElement } from "react";
import { useStore } from "zustand";

import { AppText } from "@/components/ui";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { useServices } from "@/hooks/useServices";

/** One line that says what is counting now. */
export function CounterHint(): ReactElement {
  const { counting, inputs } = useServices();
  const { formatExact } = useNumberFormat();
  const isPaused = useStore(counting.store, ({ activeSession }) => activeSession?.isPaused);
  const { pace, isSuspended } = useStore(inputs.pacing.store);

  function getHint(): string {
    if (isPaused) return "Paused";
    if (!pace) return "Tap anywhere to count";
    const name = pace.mode === "auto" ? "Auto" : "Loop";
    if (isSuspended) return `${name} paused. Tap ${name} to continue`;
    const source = pace.mode === "auto" ? `Every ${pace.intervalMs / 1000} s` : "Looping";
    return `${source} until ${formatExact(pace.targetTotal)}`;
  }

  return (
    <AppText
      aria-live="polite"
      variant="subhead"
      color={isPaused || isSuspended ? "tint" : "secondary"}
      align="center"
    >
      {getHint()}
    </AppText>
  );
}
