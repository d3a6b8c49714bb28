import { memo, type ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";

import { Touchable } from "@/components/ui";
import { MIN_TOUCH_SIZE, RADIUS } from "@/constants/layout";
import { TYPE_STYLES } from "@/constants/typography";
import { useDeviceUi } from "@/hooks/useDeviceUi";
import { usePalette } from "@/hooks/usePalette";
import { formatLongDate, type DayKey } from "@/services/dates";
import type { CalendarDay } from "@/services/panchanga";

import { MarkerDot } from "./MarkerDot";
import { listMarkers } from "./markers";

const MAX_MARKER_COUNT = 3;
const CIRCLE_SIZE = 32;
/** Seven columns leave room for two digits at this scale, and no more. */
const MAX_TEXT_SCALE = 1.3;

interface DayCellProps extends CalendarDay {
  today: DayKey;
  isSelected: boolean;
  onSelect: (day: DayKey) => void;
}

export const DayCell = memo(function DayCell({
  day,
  observances,
  today,
  isSelected,
  onSelect,
}: DayCellProps): ReactElement {
  const palette = usePalette();
  const fontSize = TYPE_STYLES.body.fontSize * Math.min(useDeviceUi().textScale, MAX_TEXT_SCALE);
  const isToday = day === today;
  const dateLabel = `${isToday ? "Today, " : ""}${formatLongDate(day, today)}`;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[dateLabel, ...observances.map(({ name }) => name)].join(". ")}
      onPress={() => onSelect(day)}
      style={styles.cell}
    >
      <View
        style={[
          styles.circle,
          isToday && { backgroundColor: palette.tintWash },
          isSelected && { backgroundColor: palette.tint },
        ]}
      >
        <Text
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={[
            { fontSize, color: palette.text },
            isToday && [styles.emphasis, { color: palette.tint }],
            isSelected && [styles.emphasis, { color: palette.onTint }],
          ]}
        >
          {Number(day.slice(-2))}
        </Text>
      </View>
      {observances.length > 0 && (
        <View style={styles.markers}>
          {listMarkers(observances)
            .slice(0, MAX_MARKER_COUNT)
            .map((marker) => (
              <MarkerDot key={marker} marker={marker} />
            ))}
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  // The spare height is below the markers, so that they are not read as the next week's.
  cell: { flex: 1, minHeight: MIN_TOUCH_SIZE + 2, alignItems: "center", gap: 1 },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADIUS.round,
  },
  emphasis: { fontWeight: "700" },
  markers: { height: 8, flexDirection: "row", alignItems: "center", gap: 3 },
});
