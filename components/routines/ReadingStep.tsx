import { useRouter } from "expo-router";
import type { ReactElement, ReactNode } from "react";

import { ReadingPanel } from "@/components/readings/ReadingPanel";
import { Button, EmptyState, Screen } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { useServices } from "@/hooks/useServices";
import type { Reading } from "@/services/database";

interface ReadingStepProps {
  reading: Reading;
  remainingCount: number;
  stepStatus: ReactNode;
}

export function ReadingStep({
  reading,
  remainingCount,
  stepStatus,
}: ReadingStepProps): ReactElement {
  const { routineRunner } = useServices();
  const router = useRouter();
  const runAction = useAction();
  const { formatExact, formatQuantity } = useNumberFormat();
  const { unit, position, total } = reading;
  const markRead = (unitCount: number): boolean =>
    runAction(() => routineRunner.markUnitsRead(unitCount));
  return (
    <Screen
      title="Reading"
      accessory={
        <Button label="End" variant="tinted" isCompact onPress={() => router.dismissTo("/")} />
      }
    >
      {stepStatus}
      <EmptyState
        icon="reading"
        title={`Read ${formatQuantity(remainingCount, unit)}`}
        message={`Begin at ${unit} ${formatExact((position % total) + 1)}.`}
      />
      <ReadingPanel reading={reading} />
      <Button label="Mark as read" icon="check" onPress={() => markRead(remainingCount)} />
      {remainingCount > 1 && (
        <Button label={`I read 1 ${unit}`} variant="plain" onPress={() => markRead(1)} />
      )}
    </Screen>
  );
}
