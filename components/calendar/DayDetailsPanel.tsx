import type { ReactElement } from "react";

import { Panel } from "@/components/ui";
import { useEnvironment } from "@/hooks/useEnvironment";
import type { DayKey } from "@/services/dates";
import { formatTimeOnDay, formatTithiName, type DayDetails } from "@/services/panchanga";

import { DetailRow } from "./DetailRow";

function formatLunarMonth({ lunarMonth, tithi }: DayDetails): string {
  const hasTwoNames = !tithi.isAdhika && tithi.month !== lunarMonth;
  return hasTwoNames ? `${lunarMonth} (amanta: ${tithi.month})` : lunarMonth;
}

export function DayDetailsPanel({
  day,
  details,
}: {
  day: DayKey;
  details: DayDetails;
}): ReactElement {
  const { uses24HourClock } = useEnvironment();
  const { tithi, nakshatra, sunrise, sunset, isApproximate } = details;
  const formatInstant = (instant: number): string => formatTimeOnDay(instant, day, uses24HourClock);
  const sunPrefix = isApproximate ? "None; taken as " : "";
  return (
    <Panel testID="day-details">
      <DetailRow
        label="Tithi"
        value={`${formatTithiName(tithi)} until ${formatInstant(tithi.end)}`}
      />
      <DetailRow
        label="Nakshatra"
        value={`${nakshatra.name} until ${formatInstant(nakshatra.end)}`}
      />
      <DetailRow label="Month" value={formatLunarMonth(details)} />
      <DetailRow
        label="Sunrise, sunset"
        value={`${sunPrefix}${formatInstant(sunrise)}, ${formatInstant(sunset)}`}
      />
    </Panel>
  );
}
