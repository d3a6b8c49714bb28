import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText, ListGroup, ListRow, Row } from "@/components/ui";
import { SPACING } from "@/constants/layout";
import { useStackedLayout } from "@/hooks/useDeviceUi";
import { useLiveData } from "@/hooks/useLiveData";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { summarizePractice, type Backup, type PracticeSummary } from "@/services/backup";
import { listDailyTotals } from "@/services/database";
import { formatShortDate } from "@/services/dates";

interface ComparisonRowProps {
  label: string;
  inBackup: string;
  onPhone: string;
}

function ComparisonRow({ label, inBackup, onPhone }: ComparisonRowProps): ReactElement {
  return (
    <Row accessible style={styles.row}>
      <AppText variant="subhead" color="secondary" style={styles.cell}>
        {label}
      </AppText>
      <AppText variant="subheadBold" align="right" style={styles.cell}>
        {inBackup}
      </AppText>
      <AppText variant="subhead" align="right" style={styles.cell}>
        {onPhone}
      </AppText>
    </Row>
  );
}

export function BackupComparison({ backup }: { backup: Backup }): ReactElement {
  const data = useLiveData();
  const { formatExact } = useNumberFormat();
  const isStacked = useStackedLayout();

  const describeSummary = (summary: PracticeSummary): Record<string, string> => ({
    "Last japa": summary.lastDay ? formatShortDate(summary.lastDay) : "None",
    Repetitions: formatExact(summary.repetitionCount),
    Days: formatExact(summary.dayCount),
    Mantras: formatExact(summary.mantraCount),
    Vows: formatExact(summary.vowCount),
  });
  const inBackup = describeSummary(summarizePractice(backup));
  const onPhone = describeSummary(
    summarizePractice({ ...data, dailyTotals: listDailyTotals(data.totals) }),
  );

  return (
    <ListGroup>
      {!isStacked && <ComparisonRow label="" inBackup="Backup" onPhone="This phone" />}
      {Object.keys(inBackup).map((label) =>
        isStacked ? (
          <ListRow
            key={label}
            title={label}
            subtitle={`Backup: ${inBackup[label]}\nThis phone: ${onPhone[label]}`}
          />
        ) : (
          <ComparisonRow
            key={label}
            label={label}
            inBackup={inBackup[label]}
            onPhone={onPhone[label]}
          />
        ),
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  cell: { flex: 1 },
});
