import type { ReactElement } from "react";

import { ListGroup, ListRow } from "@/components/ui";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import type { VowPlan } from "@/services/vows";

import { formatProjection } from "./vow-text";

export function VowPlanGroup({ plan }: { plan: VowPlan }): ReactElement {
  const { formatExact } = useNumberFormat();
  const { plannedDaily, remainingToday, surplusCount, finish } = plan;
  const difference = `${formatExact(Math.abs(surplusCount))} ${surplusCount > 0 ? "ahead" : "behind"}`;
  return (
    <ListGroup title={`Your plan: ${formatExact(plannedDaily)} a day`}>
      <ListRow
        title="Left today"
        value={remainingToday === 0 ? "Nothing" : formatExact(remainingToday)}
      />
      <ListRow title="So far" value={surplusCount === 0 ? "On plan" : difference} />
      <ListRow title="Planned finish" value={formatProjection(finish)} />
    </ListGroup>
  );
}
