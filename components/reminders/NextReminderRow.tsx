import type { ReactElement } from "react";

import { ListRow } from "@/components/ui";
import { useEnvironment } from "@/hooks/useEnvironment";
import { formatRelativeDate, formatTime, shiftDay, toDayKey } from "@/services/dates";
import { COVERED_YEARS, isDayCovered } from "@/services/panchanga";
import { PLANNED_DAY_COUNT, type Reminder } from "@/services/reminders";

export function NextReminderRow({ reminder }: { reminder: Reminder | undefined }): ReactElement {
  const { today, uses24HourClock } = useEnvironment();
  if (!reminder) {
    const reason = isDayCovered(shiftDay(today, PLANNED_DAY_COUNT))
      ? `None of the days you chose falls in the next ${PLANNED_DAY_COUNT} days`
      : `This version’s calendar ends with ${COVERED_YEARS.last}`;
    return <ListRow icon="clock" title="No reminder coming up" subtitle={reason} />;
  }
  const { triggerTime, observanceNames } = reminder;
  const date = formatRelativeDate(toDayKey(triggerTime), today);
  return (
    <ListRow
      icon="clock"
      title="Next reminder"
      subtitle={`${date} at ${formatTime(triggerTime, uses24HourClock)}, ahead of ${observanceNames.join(", ")}`}
    />
  );
}
