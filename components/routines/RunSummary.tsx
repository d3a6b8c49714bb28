import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { UnsavedBanner } from "@/components/counter/UnsavedBanner";
import { EmblemPanel, Button, ListGroup, ListRow, Screen } from "@/components/ui";
import { useLiveData } from "@/hooks/useLiveData";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { useServices } from "@/hooks/useServices";
import type { Routine, RoutineRun } from "@/services/database";
import { sumValues } from "@/services/numbers";
import { describeStep, getStepCounts } from "@/services/routines";

export function RunSummary({ routine, run }: { routine: Routine; run: RoutineRun }): ReactElement {
  const router = useRouter();
  const data = useLiveData();
  const { formatQuantity } = useNumberFormat();
  const counts = getStepCounts(useServices(), run);
  const results = routine.steps.map((step, index) => ({
    ...step,
    ...describeStep(data, step),
    count: counts[index] ?? 0,
  }));
  const completedCount = results.filter(({ count, target }) => count >= target).length;
  const japaCount = sumValues(
    results.filter(({ kind }) => kind === "mantra").map(({ count }) => count),
  );
  return (
    <Screen title="Routine complete">
      <UnsavedBanner />
      <EmblemPanel
        emblem={`${completedCount}/${results.length}`}
        title={routine.name}
        message={`${formatQuantity(japaCount, "repetition")} in all`}
      />
      <ListGroup>
        {results.map(({ title, unit, count, target }, index) => (
          <ListRow
            key={index}
            icon={count >= target ? "checkCircle" : "skip"}
            title={title}
            value={count === 0 ? "Skipped" : formatQuantity(count, unit)}
          />
        ))}
      </ListGroup>
      <Button label="Done" onPress={() => router.dismissTo("/")} />
    </Screen>
  );
}
