import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { AppText, ProgressBar, Row } from "@/components/ui";
import { SPACING } from "@/constants/layout";
import { useStackedLayout } from "@/hooks/useDeviceUi";
import { useEnvironment } from "@/hooks/useEnvironment";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { useServices } from "@/hooks/useServices";
import { getMalaPosition } from "@/services/counting";
import type { Mantra, Totals, Vow } from "@/services/database";
import { getSessionsVowCount, getTrackedCount, listActiveVows } from "@/services/vows";

function GoalLine({
  label,
  value,
  fraction,
}: {
  label: string;
  value: string;
  fraction: number;
}): ReactElement {
  // Large text leaves room for the ring only if each goal is a single line.
  if (useStackedLayout()) {
    return (
      <AppText variant="caption" color="secondary" align="center" numberOfLines={1}>
        {value}
      </AppText>
    );
  }
  return (
    <View style={styles.goal}>
      <Row isSpread>
        <AppText variant="caption" color="secondary">
          {label}
        </AppText>
        <AppText variant="captionBold" color={fraction >= 1 ? "tint" : "secondary"}>
          {value}
        </AppText>
      </Row>
      <ProgressBar label={label} fraction={fraction} height={3} />
    </View>
  );
}

function DailyGoal({ mantra, goalMalas }: { mantra: Mantra; goalMalas: number }): ReactElement {
  const { counting } = useServices();
  const { today } = useEnvironment();
  const { formatExact, formatQuantity } = useNumberFormat();
  const malaCount = useStore(
    counting.store,
    () => getMalaPosition(counting.getLiveDayCount(today, mantra.id), mantra.malaSize).malaCount,
  );
  return (
    <GoalLine
      label="Daily goal"
      value={`${formatExact(malaCount)} of ${formatQuantity(goalMalas, "mala")}`}
      fraction={malaCount / goalMalas}
    />
  );
}

function VowGoal({ vow, totals }: { vow: Vow; totals: Totals }): ReactElement {
  const { formatExact, formatCompact } = useNumberFormat();
  // History is summed once; a press adds up only the journal.
  const storedCount = useMemo(
    () => vow.alreadyCounted + getTrackedCount(vow, totals),
    [vow, totals],
  );
  const count =
    storedCount +
    useStore(useServices().counting.store, (state) =>
      getSessionsVowCount(vow, state.journalSessions),
    );
  const value =
    count >= vow.target ? "Vow fulfilled" : `${formatExact(count)} of ${formatCompact(vow.target)}`;
  return <GoalLine label="Vow" value={value} fraction={count / vow.target} />;
}

/** The daily goal, and the oldest active vow, of the mantra being counted. */
export function CounterGoals({ mantra }: { mantra: Mantra }): ReactElement {
  const data = useStore(useServices().database.store);
  const { today } = useEnvironment();
  const vow = listActiveVows(data, mantra.id).findLast(({ startDate }) => startDate <= today);
  return (
    <>
      {mantra.dailyGoalMalas !== null && (
        <DailyGoal mantra={mantra} goalMalas={mantra.dailyGoalMalas} />
      )}
      {vow && <VowGoal vow={vow} totals={data.totals} />}
    </>
  );
}

const styles = StyleSheet.create({
  goal: { gap: SPACING.xs, paddingHorizontal: SPACING.lg },
});
