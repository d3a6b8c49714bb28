import { format } from "date-fns/format";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import { ListGroup, ListRow } from "@/components/ui";

import { notificationEvents, scheduledNotifications } from "../stand-ins/reminders";

export function ScheduledReminders(): ReactElement {
  const notifications = useStore(scheduledNotifications);
  return (
    <ListGroup title="Scheduled reminders" footer="Tapping a row is tapping its notification.">
      {notifications.length === 0 && <ListRow title="None scheduled" />}
      {notifications.map(({ id, title, triggerTime, day }) => (
        <ListRow
          key={id}
          title={title}
          subtitle={format(triggerTime, "EEE d MMM yyyy, HH:mm")}
          onPress={() => notificationEvents.emit("press", day)}
        />
      ))}
    </ListGroup>
  );
}
