import { memo, type ReactElement } from "react";

import { BackupSettings } from "@/components/backup/BackupSettings";
import { ReminderSettings } from "@/components/reminders/ReminderSettings";
import { AppSettings } from "@/components/settings/AppSettings";
import { CountingSettings } from "@/components/settings/CountingSettings";
import { NumberFormatSettings } from "@/components/settings/NumberFormatSettings";
import { Deferred, Screen } from "@/components/ui";

export default memo(function SettingsRoute(): ReactElement {
  return (
    <Screen title="Settings">
      <CountingSettings />
      <Deferred>
        <ReminderSettings />
        <NumberFormatSettings />
        <BackupSettings />
        <AppSettings />
      </Deferred>
    </Screen>
  );
});
