import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui";
import { SPACING } from "@/constants/layout";
import { useEnvironment } from "@/hooks/useEnvironment";
import { WEEKDAY_NAMES, type DayKey } from "@/services/dates";
import { groupIntoWeeks, type CalendarDay } from "@/services/panchanga";

import { DayCell } from "./DayCell";

export interface MonthGridProps {
  days: CalendarDay[];
  selectedDay: DayKey;
  onSelect: (day: DayKey) => void;
}

export function MonthGrid({ days, selectedDay, onSelect }: MonthGridProps): ReactElement {
  const { today, firstWeekday } = useEnvironment();
  const weekdays = [...WEEKDAY_NAMES.slice(firstWeekday), ...WEEKDAY_NAMES.slice(0, firstWeekday)];
  return (
    <View role="radiogroup" aria-label="Days of the month">
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {weekdays.map((name) => (
          <AppText
            key={name}
            variant="caption"
            color="secondary"
            align="center"
            style={styles.cell}
          >
            {name.charAt(0)}
          </AppText>
        ))}
      </View>
      {groupIntoWeeks(days, firstWeekday).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((cell, column) =>
            cell ? (
              <DayCell
                key={cell.day}
                {...cell}
                today={today}
                isSelected={cell.day === selectedDay}
                onSelect={onSelect}
              />
            ) : (
              <View key={column} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  weekdays: { paddingBottom: SPACING.xs },
  week: { flexDirection: "row" },
  cell: { flex: 1 },
});
