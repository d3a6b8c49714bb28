import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText, Icon, ListGroup, Row } from "@/components/ui";
import { SPACING } from "@/constants/layout";
import { useEnvironment } from "@/hooks/useEnvironment";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import type { Vow } from "@/services/database";
import { formatShortDate } from "@/services/dates";
import { listVowMilestones, type VowMilestone, type VowProgress } from "@/services/vows";

function describeMilestone(milestone: VowMilestone, { status }: Vow): string {
  if (milestone.status === "beforeTracking") return "Before tracking";
  if (milestone.status === "reached")
    return milestone.day ? formatShortDate(milestone.day) : "Reached";
  if (status !== "active") return "Not reached";
  return milestone.projection.kind === "date"
    ? `about ${formatShortDate(milestone.projection.day)}`
    : "Not yet";
}

export function VowMilestones({
  vow,
  progress,
}: {
  vow: Vow;
  progress: VowProgress;
}): ReactElement {
  const { today } = useEnvironment();
  const { formatCompact } = useNumberFormat();
  return (
    <ListGroup title="Milestones">
      {listVowMilestones(vow, progress, today).map((milestone) => (
        <Row key={milestone.percent} accessible style={styles.milestone}>
          {milestone.status === "pending" ? (
            <Icon name="circle" color="outline" />
          ) : (
            <Icon name="checkCircle" />
          )}
          <Row isSpread style={styles.labels}>
            <AppText>
              {milestone.percent}%{" "}
              <AppText variant="subhead" color="secondary">
                {formatCompact(milestone.count)}
              </AppText>
            </AppText>
            <AppText variant="subhead" color="secondary">
              {describeMilestone(milestone, vow)}
            </AppText>
          </Row>
        </Row>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  milestone: { paddingVertical: SPACING.md },
  labels: { flex: 1 },
});
