import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Panel, Row } from "@/components/ui";
import { RADIUS, SPACING } from "@/constants/layout";
import { useEnvironment } from "@/hooks/useEnvironment";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { usePalette } from "@/hooks/usePalette";
import type { Totals } from "@/services/database";
import { getWeekday, WEEKDAY_NAMES } from "@/services/dates";
import { compareWeeks } from "@/services/insights";

const CHART_HEIGHT = 88;
const MIN_BAR_HEIGHT = 4;

function formatChange(percentChange: number | null): string {
  if (percentChange === null) return "new";
  const percent = Math.round(percentChange);
  return `${percent < 0 ? "−" : "+"}${Math.abs(percent)}% on last week`;
}

export function WeekChart({ totals }: { totals: Totals }): ReactElement {
  const palette = usePalette();
  const { today, firstWeekday } = useEnvironment();
  const { formatCompact, formatExact } = useNumberFormat();
  const { thisWeek, lastWeek, thisWeekTotal, lastWeekToDate, percentChange } = compareWeeks(
    totals,
    today,
    firstWeekday,
  );
  const maxCount = Math.max(...[...thisWeek, ...lastWeek].map(({ count }) => count));
  const getBarHeight = (count: number): number =>
    count === 0 ? 0 : Math.max(MIN_BAR_HEIGHT, (count / maxCount) * CHART_HEIGHT);

  if (maxCount === 0) {
    return (
      <Panel>
        <AppText variant="headline">No japa this week or last</AppText>
        <AppText variant="subhead" color="secondary">
          One mala today is a fresh start.
        </AppText>
      </Panel>
    );
  }
  return (
    <Panel>
      <Row isSpread>
        <View accessible>
          <AppText variant="caption" color="secondary">
            This week
          </AppText>
          <AppText variant="title">{formatCompact(thisWeekTotal)}</AppText>
        </View>
        <View style={[styles.change, { backgroundColor: palette.tintWash }]}>
          <AppText variant="captionBold" color="tint">
            {formatChange(percentChange)}
          </AppText>
        </View>
      </Row>
      <Row gap={0}>
        {thisWeek.map(({ day, count }, index) => {
          const name = WEEKDAY_NAMES[getWeekday(day)];
          const lastCount = lastWeek[index].count;
          return (
            <View
              key={day}
              accessible
              role="img"
              aria-label={`${name}: ${formatExact(count)} this week, ${formatExact(lastCount)} last week`}
              style={styles.day}
            >
              <View style={styles.bars}>
                <View
                  style={[
                    styles.bar,
                    { height: getBarHeight(lastCount), backgroundColor: palette.chartMuted },
                  ]}
                />
                <View
                  style={[
                    styles.bar,
                    { height: getBarHeight(count), backgroundColor: palette.tint },
                  ]}
                />
              </View>
              <AppText
                variant={day === today ? "captionBold" : "caption"}
                color={day === today ? "tint" : "secondary"}
              >
                {name[0]}
              </AppText>
            </View>
          );
        })}
      </Row>
      <Row>
        <View style={[styles.legend, { backgroundColor: palette.chartMuted }]} />
        <AppText variant="caption" color="secondary">
          Last week: {formatExact(lastWeekToDate)} by {WEEKDAY_NAMES[getWeekday(today)]}
        </AppText>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  change: {
    maxWidth: "100%",
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.panel,
  },
  day: { flex: 1, alignItems: "center", gap: SPACING.xs },
  bars: { height: CHART_HEIGHT, flexDirection: "row", alignItems: "flex-end", gap: 3 },
  bar: { width: 13, borderRadius: 4 },
  legend: { width: 10, height: 10, borderRadius: 3 },
});
