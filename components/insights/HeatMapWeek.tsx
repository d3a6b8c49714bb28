import { memo, useRef, type ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui";
import type { Palette } from "@/constants/palette";
import type { NumberFormat } from "@/hooks/useNumberFormat";
import type { Totals } from "@/services/database";
import {
  formatShortDate,
  getWeekday,
  formatDay,
  WEEKDAY_NAMES,
  type DayKey,
} from "@/services/dates";
import { getHeatLevel, listDayCounts, type HeatMapScale } from "@/services/insights";

export const CELL_PITCH = 24;
const CELL_GAP = 4;
const MONTH_LABEL_HEIGHT = 22;
export const WEEK_HEIGHT = MONTH_LABEL_HEIGHT + 7 * CELL_PITCH;

/** Hex alpha of the tint at heat levels 1 to 4. */
const LEVEL_ALPHAS = ["47", "80", "BF", "FF"];

interface HeatMapWeekProps {
  weekStart: DayKey;
  today: DayKey;
  selectedDay: DayKey | null;
  totals: Totals;
  scale: HeatMapScale;
  palette: Palette;
  numberFormat: NumberFormat;
  onSelect: (day: DayKey) => void;
}

/** One column. It is a single touch target and screen reader stop, which keeps years of weeks light. */
export const HeatMapWeek = memo(function HeatMapWeek({
  weekStart,
  today,
  selectedDay,
  totals,
  scale,
  palette,
  numberFormat,
  onSelect,
}: HeatMapWeekProps): ReactElement {
  const pressedIndex = useRef(0);
  const days = listDayCounts(totals, weekStart, 7).filter(
    ({ day, count }) => day <= today || count > 0,
  );
  const monthStart = days.find(({ day }) => day.endsWith("-01"))?.day;
  const dayLabels = days.map(
    ({ day, count }) => `${WEEKDAY_NAMES[getWeekday(day)]} ${numberFormat.formatExact(count)}`,
  );

  return (
    <View style={styles.week}>
      {monthStart !== undefined && (
        <AppText aria-hidden variant="controlLabel" color="secondary" style={styles.month}>
          {formatDay(monthStart, monthStart.endsWith("-01-01") ? "yyyy" : "MMM")}
        </AppText>
      )}
      <Pressable
        role="button"
        aria-label={`Week of ${formatShortDate(weekStart)}: ${dayLabels.join(", ")}`}
        onPressIn={({ nativeEvent }) =>
          (pressedIndex.current = Math.floor(nativeEvent.locationY / CELL_PITCH))
        }
        onPress={() => onSelect((days[pressedIndex.current] ?? days[0]).day)}
      >
        {days.map(({ day, count }) => {
          const level = getHeatLevel(count, scale);
          const backgroundColor =
            level === 0 ? palette.fill : palette.tint + LEVEL_ALPHAS[level - 1];
          return (
            <View
              key={day}
              style={[
                styles.cell,
                { backgroundColor },
                day === selectedDay && { borderWidth: 2, borderColor: palette.text },
              ]}
            />
          );
        })}
      </Pressable>
    </View>
  );
});

const styles = StyleSheet.create({
  week: { width: CELL_PITCH, height: WEEK_HEIGHT, paddingTop: MONTH_LABEL_HEIGHT },
  month: {
    position: "absolute",
    top: 0,
    right: CELL_GAP / 2,
    width: 2 * CELL_PITCH,
    maxWidth: 2 * CELL_PITCH,
    textAlign: "right",
  },
  cell: {
    width: CELL_PITCH - CELL_GAP,
    height: CELL_PITCH - CELL_GAP,
    margin: CELL_GAP / 2,
    borderRadius: 5,
    pointerEvents: "none",
  },
});
