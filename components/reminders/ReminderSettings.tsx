import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CalendarSettings } from "@/components/calendar/CalendarSettings";
import { Banner, DateTimeField, ListGroup, ListRow, SwitchRow } from "@/components/ui";
import { SPACING } from "@/constants/layout";
import { useEnvironment } from "@/hooks/useEnvironment";
import { useReminders } from "@/hooks/useReminders";
import { useServices } from "@/hooks/useServices";
import { useSetting, useUpdateSettings } from "@/hooks/useSettings";
import { toInstant, toTimeOfDay } from "@/services/dates";
import { OBSERVANCE_TYPES } from "@/services/panchanga";

import { NextReminderRow } from "./NextReminderRow";

export function ReminderSettings(): ReactElement {
  const router = useRouter();
  const { reminders } = useServices();
  const { today } = useEnvironment();
  const { scheduled, isPermissionDenied } = useReminders();
  const remindersOn = useSetting("remindersOn");
  const reminderTime = useSetting("reminderTime");
  const mutedReminderTypes = useSetting("mutedReminderTypes");
  const updateSettings = useUpdateSettings();
  const enabledTypes = OBSERVANCE_TYPES.filter((type) => !mutedReminderTypes.includes(type));
  return (
    <>
      <ListGroup title="Reminders">
        <SwitchRow
          icon="bell"
          title="Reminders"
          subtitle="The evening before a special day"
          isOn={remindersOn}
          onChange={(isOn) => updateSettings({ remindersOn: isOn })}
        />
        {remindersOn && (
          <View style={styles.timeField}>
            <DateTimeField
              mode="time"
              label="Reminder time"
              value={new Date(toInstant(today, reminderTime))}
              onChange={(date) => updateSettings({ reminderTime: toTimeOfDay(date) })}
            />
          </View>
        )}
        {remindersOn && (
          <ListRow
            icon="sparkles"
            title="Remind me of"
            value={`${enabledTypes.length} of ${OBSERVANCE_TYPES.length} kinds`}
            onPress={() => router.navigate("/settings/reminders")}
          />
        )}
        {remindersOn && scheduled && <NextReminderRow reminder={scheduled.at(0)} />}
      </ListGroup>
      {isPermissionDenied && (
        <Banner
          tone="error"
          message="Allow notifications for Smarani in your phone’s settings, then turn reminders on."
          actions={[{ label: "Open settings", onPress: reminders.openSystemSettings }]}
        />
      )}
      <CalendarSettings />
    </>
  );
}

const styles = StyleSheet.create({
  timeField: { paddingVertical: SPACING.sm },
});
