import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Icon, Row } from "@/components/ui";
import { SPACING } from "@/constants/layout";
import { useStackedLayout } from "@/hooks/useDeviceUi";
import { useEnvironment } from "@/hooks/useEnvironment";
import { useLiveData } from "@/hooks/useLiveData";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { getDayCount } from "@/services/database";
import { getDayMalaCount } from "@/services/mantras";
import { getCurrentStreak, getNextMilestone } from "@/services/streaks";

export function TodaySummary(): ReactElement {
  const data = useLiveData();
  const { today } = useEnvironment();
  const { formatCompact, formatExact, formatQuantity } = useNumberFormat();
  const isStacked = useStackedLayout();

  const count = getDayCount(data.totals, today);
  const malas = formatQuantity(getDayMalaCount(data, today, Object.values(data.mantras)), "mala");
  const isAbbreviated = formatCompact(count) !== formatExact(count);
  const streak = getCurrentStreak(data.totals, today);
  const milestone = getNextMilestone(streak);

  return (
    <View style={[styles.summary, !isStacked && styles.sideBySide]}>
      <View accessible>
        <AppText variant="caption" color="secondary">
          Today
        </AppText>
        <AppText testID="today-total" variant="figure">
          {formatCompact(count)}
        </AppText>
        <AppText variant="subhead" color="secondary">
          {isAbbreviated ? `${formatExact(count)} · ${malas}` : malas}
        </AppText>
      </View>
      <View accessible style={!isStacked && styles.trailing}>
        <AppText variant="caption" color="secondary">
          Streak
        </AppText>
        <Row gap={2}>
          <Icon name="streak" size={28} color={streak > 0 ? "tint" : "outline"} />
          <AppText testID="streak" variant="figure">
            {formatExact(streak)}
          </AppText>
        </Row>
        <AppText variant="subhead" color="secondary" align={isStacked ? undefined : "right"}>
          {milestone
            ? `${milestone.name} in ${formatQuantity(milestone.days - streak, "day")}`
            : "Every milestone reached"}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, marginBottom: SPACING.sm },
  sideBySide: { flexDirection: "row" },
  trailing: { flex: 1, alignItems: "flex-end" },
});
