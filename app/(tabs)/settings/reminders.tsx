import type { ReactElement } from "react";

import { ReminderTypeList } from "@/components/reminders/ReminderTypeList";
import { Screen } from "@/components/ui";

export default function ReminderTypesRoute(): ReactElement {
  return (
    <Screen title="Remind me of" parent={{ label: "Settings", href: "/settings" }}>
      <ReminderTypeList />
    </Screen>
  );
}
