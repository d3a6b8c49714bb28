import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Banner } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useServices } from "@/hooks/useServices";
import { formatDay } from "@/services/dates";

const RECORD_LABELS: Record<string, string> = {
  mantras: "a mantra",
  vows: "a vow",
  routines: "a routine",
  routineRuns: "a run of a routine",
  archivedRuns: "past runs of a routine",
  readings: "a reading",
  badges: "a badge",
  settings: "your settings",
  presses: "a recent count",
};

function describeRecord(recordKey: string): string {
  const [tableName, month] = recordKey.split("/");
  if (!/^(sessions|totals)\/\d{4}-\d\d$/.test(recordKey))
    return RECORD_LABELS[tableName] ?? "a recent change";
  return `the ${tableName} of ${formatDay(`${month}-01`, "MMMM yyyy")}`;
}

export function DamagedDataBanner(): ReactElement | null {
  const { quarantine } = useServices().database;
  const runAction = useAction();
  const { recordKeys } = useStore(quarantine.store);
  if (recordKeys.length === 0) return null;
  const records = [...new Set(recordKeys.map(describeRecord))].join(", ");
  return (
    <Banner
      tone="error"
      message={`Something saved on this phone is damaged and has been set aside: ${records}. The rest is intact. If anything is missing, restore a backup from Settings.`}
      actions={[{ label: "Dismiss", onPress: () => runAction(quarantine.acknowledgeRecords) }]}
    />
  );
}
