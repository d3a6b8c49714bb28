import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { AppText, IconButton, Panel, Row } from "@/components/ui";
import { SPACING } from "@/constants/layout";
import { useEnvironment } from "@/hooks/useEnvironment";
import { formatDay, toMonthKey } from "@/services/dates";
import { isDayCovered, shiftMonth } from "@/services/panchanga";

import { MarkerDot } from "./MarkerDot";
import { MARKER_LABELS, MARKERS } from "./markers";
import { MonthGrid, type MonthGridProps } from "./MonthGrid";

const PAN_SLOP = 16;
const MIN_SWIPE_DISTANCE = 48;

interface MonthPanelProps extends MonthGridProps {
  lunarMonths: string[];
}

export function MonthPanel({ lunarMonths, ...gridProps }: MonthPanelProps): ReactElement {
  const { selectedDay, onSelect } = gridProps;
  const { today } = useEnvironment();

  function changeMonth(monthCount: number): void {
    const month = shiftMonth(toMonthKey(selectedDay), monthCount);
    onSelect(month === toMonthKey(today) ? today : `${month}-01`);
  }

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-PAN_SLOP, PAN_SLOP])
    .failOffsetY([-PAN_SLOP, PAN_SLOP])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= MIN_SWIPE_DISTANCE)
        changeMonth(-Math.sign(translationX));
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false}>
        <Panel style={styles.panel}>
          <Row gap={0} style={styles.header}>
            <IconButton icon="chevronLeft" label="Previous month" onPress={() => changeMonth(-1)} />
            <View aria-live="polite" style={styles.title}>
              <AppText role="heading" aria-level={2} variant="headline" align="center">
                {formatDay(selectedDay, "MMMM yyyy")}
              </AppText>
              {lunarMonths.length > 0 && (
                <AppText variant="caption" color="secondary" align="center">
                  {lunarMonths.join(" – ")}
                </AppText>
              )}
            </View>
            <IconButton icon="chevronRight" label="Next month" onPress={() => changeMonth(1)} />
          </Row>
          <MonthGrid {...gridProps} />
          {isDayCovered(selectedDay) && (
            <View aria-hidden style={styles.legend}>
              {MARKERS.map((marker) => (
                <Row key={marker} gap={6}>
                  <MarkerDot marker={marker} />
                  <AppText variant="caption" color="secondary">
                    {MARKER_LABELS[marker]}
                  </AppText>
                </Row>
              ))}
            </View>
          )}
        </Panel>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // The days use the panel's whole width, to be as large as the screen allows.
  panel: { paddingHorizontal: 0, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  header: { paddingHorizontal: SPACING.xs },
  title: { flex: 1 },
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
});
