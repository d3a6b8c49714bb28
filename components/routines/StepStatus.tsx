import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, IconButton, ProgressBar, Row } from "@/components/ui";
import { SPACING } from "@/constants/layout";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { useServices } from "@/hooks/useServices";
import { useSessionTotal } from "@/hooks/useSessionTotal";
import type { Data, RoutineStep } from "@/services/database";
import { describeStep } from "@/services/routines";

interface StepStatusProps {
  data: Data;
  steps: RoutineStep[];
  stepIndex: number;
  /** Units read so far, on a reading step. */
  readCount: number;
}

export function StepStatus({ data, steps, stepIndex, readCount }: StepStatusProps): ReactElement {
  const { routineRunner } = useServices();
  const { formatExact } = useNumberFormat();
  const sessionTotal = useSessionTotal();
  const { kind, target } = steps[stepIndex];
  const count = kind === "mantra" ? sessionTotal : readCount;
  const nextStep = steps.at(stepIndex + 1);
  return (
    <Row gap={SPACING.md} style={styles.status}>
      <View style={styles.labels}>
        <Row isSpread>
          <AppText variant="captionBold">
            Step {stepIndex + 1} of {steps.length}
          </AppText>
          <AppText variant="caption" color="secondary">
            {formatExact(count)} of {formatExact(target)}
          </AppText>
        </Row>
        <ProgressBar label="This step" fraction={count / target} height={3} />
        <AppText variant="caption" color="secondary" numberOfLines={1}>
          {nextStep ? `Next: ${describeStep(data, nextStep).title}` : "Last step"}
        </AppText>
      </View>
      <IconButton
        icon="skip"
        label="Skip step"
        color="text"
        background="surface"
        onPress={routineRunner.skipStep}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  status: { pointerEvents: "box-none" },
  labels: { flex: 1, gap: SPACING.xs, pointerEvents: "none" },
});
