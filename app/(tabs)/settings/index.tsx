import type { ReactElement } from "react";

import { ReminderSettings } from "@/components/reminders/ReminderSettings";
import { Screen } from "@/components/ui";

export default function SettingsRoute(): ReactElement {
  return (
    <Screen title="Settings">
      <ReminderSettings />
    </Screen>
  );
}
