import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { ProgressPanel, SectionTitle } from "@/components/ui";
import { useEnvironment } from "@/hooks/useEnvironment";
import { useLiveData } from "@/hooks/useLiveData";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { getDayMalaCount, listSelectableMantras } from "@/services/mantras";

export function DailyGoals(): ReactElement | null {
  const router = useRouter();
  const data = useLiveData();
  const { today } = useEnvironment();
  const { formatExact, formatQuantity } = useNumberFormat();
  const goals = listSelectableMantras(data).flatMap((mantra) =>
    mantra.dailyGoalMalas === null
      ? []
      : {
          mantra,
          goalMalas: mantra.dailyGoalMalas,
          malaCount: getDayMalaCount(data, today, [mantra]),
        },
  );
  if (goals.length === 0) return null;
  return (
    <>
      <SectionTitle>Daily goals</SectionTitle>
      {goals.map(({ mantra, goalMalas, malaCount }) => (
        <ProgressPanel
          key={mantra.id}
          title={mantra.name}
          value={`${formatExact(malaCount)} of ${formatQuantity(goalMalas, "mala")}`}
          fraction={malaCount / goalMalas}
          onPress={() =>
            router.navigate({ pathname: "/counter/[mantraId]", params: { mantraId: mantra.id } })
          }
        />
      ))}
    </>
  );
}
