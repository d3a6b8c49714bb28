import { useRouter } from "expo-router";
import { useEffect } from "react";

import { useServices } from "@/hooks/useServices";

/** Opens the calendar at the day of a tapped reminder. */
export function ReminderLinkHandler(): null {
  const router = useRouter();
  const { device } = useServices();
  useEffect(
    () =>
      device.reminders.onNotificationPress((day) =>
        router.navigate({ pathname: "/calendar", params: { day } }),
      ),
    [device, router],
  );
  return null;
}
