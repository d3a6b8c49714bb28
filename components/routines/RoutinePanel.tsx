import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { ActionRow, AppText, Button, Panel, Row } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useLiveData } from "@/hooks/useLiveData";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { useServices } from "@/hooks/useServices";
import type { Routine } from "@/services/database";
import { describeStep, listUnfinishedRuns } from "@/services/routines";

export function RoutinePanel({ routine }: { routine: Routine }): ReactElement {
  const { routineRunner } = useServices();
  const router = useRouter();
  const runAction = useAction();
  const data = useLiveData();
  const { formatExact, formatQuantity } = useNumberFormat();
  const { id, name, steps } = routine;
  const unfinishedRun = listUnfinishedRuns(data, id).at(0);

  const openRun = (runId: string): void =>
    router.navigate({ pathname: "/run/[runId]", params: { runId } });
  const startRun = (): boolean => runAction(() => openRun(routineRunner.createRun(id)));

  return (
    <Panel>
      <AppText variant="headline">{name}</AppText>
      {steps.map((step, index) => {
        const { title, unit } = describeStep(data, step);
        return (
          <Row key={index} isSpread accessible>
            <AppText variant="subhead">
              {index + 1}. {title}
            </AppText>
            <AppText variant="subhead" color="secondary">
              {step.kind === "mantra"
                ? formatExact(step.target)
                : formatQuantity(step.target, unit)}
            </AppText>
          </Row>
        );
      })}
      <ActionRow
        editLabel={`Edit ${name}`}
        onEdit={() => router.navigate({ pathname: "/edit/routine", params: { id } })}
      >
        {unfinishedRun && (
          <Button
            label={`Resume step ${unfinishedRun.stepIndex + 1}`}
            isCompact
            onPress={() => openRun(unfinishedRun.id)}
          />
        )}
        {unfinishedRun && <Button label="Restart" variant="plain" isCompact onPress={startRun} />}
        {!unfinishedRun && steps.length > 0 && (
          <Button
            label="Start"
            accessibilityLabel={`Start ${name}`}
            icon="play"
            isCompact
            onPress={startRun}
          />
        )}
        {steps.length === 0 && (
          <AppText variant="subhead" color="secondary">
            No steps are left. Edit it to add some.
          </AppText>
        )}
      </ActionRow>
    </Panel>
  );
}
