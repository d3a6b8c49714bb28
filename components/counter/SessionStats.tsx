import { memo, type ReactElement } from "react";
import { useStore } from "zustand";

import { AppText, ListGroup, ListRow } from "@/components/ui";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useEnvironment } from "@/hooks/useEnvironment";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { useServices } from "@/hooks/useServices";
import { useSessionTotal } from "@/hooks/useSessionTotal";
import { getMalaPosition } from "@/services/counting";
import { formatDuration } from "@/services/dates";

const StatRow = memo(function StatRow({
  label,
  value,
  testID,
}: {
  label: string;
  value: string;
  testID?: string;
}): ReactElement {
  return (
    <ListRow
      title={label}
      accessory={
        <AppText testID={testID} variant="title">
          {value}
        </AppText>
      }
    />
  );
});

export function SessionStats({ malaSize }: { malaSize: number }): ReactElement {
  const { counting } = useServices();
  const { today } = useEnvironment();
  const { formatExact } = useNumberFormat();
  const now = useCurrentTime(1000);
  const total = useSessionTotal();
  const todayCount = useStore(counting.store, () => counting.getLiveDayCount(today));
  const openedAt = useStore(counting.store, ({ activeSession }) => activeSession?.openedAt);
  return (
    <ListGroup>
      <StatRow
        label="Malas"
        testID="mala-count"
        value={formatExact(getMalaPosition(total, malaSize).malaCount)}
      />
      <StatRow label="This session" testID="session-total" value={formatExact(total)} />
      <StatRow label="Today" value={formatExact(todayCount)} />
      <StatRow label="Time" value={formatDuration(now - (openedAt ?? now))} />
    </ListGroup>
  );
}
