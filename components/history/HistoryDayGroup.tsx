import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ListGroup, ListRow } from "@/components/ui";
import { SPACING } from "@/constants/layout";
import { useEnvironment } from "@/hooks/useEnvironment";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { getDayCount, type Data, type Session } from "@/services/database";
import { formatRelativeDate, formatTime, toMonthKey } from "@/services/dates";
import type { HistoryDay } from "@/services/history";
import { getMantraName } from "@/services/mantras";

export function HistoryDayGroup({
  day,
  sessions,
  data,
}: HistoryDay & { data: Data }): ReactElement {
  const router = useRouter();
  const { today, uses24HourClock } = useEnvironment();
  const { formatExact } = useNumberFormat();

  function describeSession({
    inputSources,
    startedAt,
    routineRunId,
    count,
    dayCounts,
  }: Session): string {
    if (inputSources.includes("manual")) return "Added by hand";
    const details = [
      formatTime(startedAt, uses24HourClock),
      inputSources.includes("widget") && "widget",
      routineRunId !== null && "routine",
      dayCounts[day] < count && `${formatExact(count - dayCounts[day])} after midnight`,
    ];
    return details.filter(Boolean).join(" · ");
  }

  return (
    <View style={styles.group}>
      <ListGroup
        title={`${formatRelativeDate(day, today)} · ${formatExact(getDayCount(data.totals, day))}`}
      >
        {/* Keys are indexes so that the list can recycle the rows. */}
        {sessions.map((session, index) => (
          <ListRow
            key={index}
            title={getMantraName(data, session.mantraId)}
            subtitle={describeSession(session)}
            value={formatExact(session.count)}
            onPress={() =>
              router.navigate({
                pathname: "/edit/session",
                params: { id: session.id, month: toMonthKey(day) },
              })
            }
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md, paddingTop: SPACING.md },
});
