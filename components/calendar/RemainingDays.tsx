import type { ReactElement } from "react";

import { ListGroup, ListRow, Row } from "@/components/ui";
import { SPACING } from "@/constants/layout";
import { useEnvironment } from "@/hooks/useEnvironment";
import { formatLongDate } from "@/services/dates";

import { MarkerDot } from "./MarkerDot";
import { listMarkers } from "./markers";
import type { MonthGridProps } from "./MonthGrid";

/** The observances of the month that follow the selected day. */
export function RemainingDays({
  days,
  selectedDay,
  onSelect,
}: MonthGridProps): ReactElement | null {
  const { today } = useEnvironment();
  const remainingDays = days.filter(
    ({ day, observances }) => day > selectedDay && observances.length > 0,
  );
  if (remainingDays.length === 0) return null;
  return (
    <ListGroup title="Rest of the month">
      {remainingDays.map(({ day, observances }) => (
        <ListRow
          key={day}
          title={observances.map(({ name }) => name).join("\n")}
          subtitle={formatLongDate(day, today)}
          onPress={() => onSelect(day)}
          accessory={
            <Row gap={SPACING.xs}>
              {listMarkers(observances).map((marker) => (
                <MarkerDot key={marker} marker={marker} />
              ))}
            </Row>
          }
        />
      ))}
    </ListGroup>
  );
}
