import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Panel, Row, Separator } from "@/components/ui";
import { SPACING } from "@/constants/layout";
import { useEnvironment } from "@/hooks/useEnvironment";
import { formatLongDate, type DayKey } from "@/services/dates";
import { formatWindow, type Observance } from "@/services/panchanga";

import { DetailRow } from "./DetailRow";
import { ObservanceArtwork } from "./ObservanceArtwork";

interface ObservancePanelProps {
  observance: Observance;
  /** The day being shown, which the window can touch without being the day to observe. */
  day: DayKey;
  moonPhase: number;
}

export function ObservancePanel({
  observance,
  day,
  moonPhase,
}: ObservancePanelProps): ReactElement {
  const { today, uses24HourClock } = useEnvironment();
  const { type, name, observedDate, suggestion, windowLabel, parana, approximate } = observance;
  const isObserved = observedDate === day;
  return (
    <Panel testID={observance.id}>
      <Row accessible gap={SPACING.md}>
        {isObserved && <ObservanceArtwork type={type} moonPhase={moonPhase} />}
        <View style={styles.titles}>
          <AppText variant={isObserved ? "headline" : "subheadBold"}>{name}</AppText>
          {isObserved ? (
            <AppText variant="captionBold" color="tint">
              {type === "Ekadashi" ? "Fast on this day" : "Observe on this day"}
            </AppText>
          ) : (
            <AppText variant="caption" color="secondary">
              Observed on {formatLongDate(observedDate, today)}
            </AppText>
          )}
        </View>
      </Row>
      {isObserved && (
        <AppText variant="subhead" color="secondary">
          {suggestion}
        </AppText>
      )}
      <Separator />
      <DetailRow label={windowLabel} value={formatWindow(observance, day, uses24HourClock)} />
      {parana && day >= observedDate && (
        <DetailRow label="Break the fast" value={formatWindow(parana, day, uses24HourClock)} />
      )}
      {approximate && (
        <AppText variant="caption" color="secondary">
          Approximate: the Sun or Moon does not rise and set here around this day.
        </AppText>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
});
