import { useRouter, useSegments } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { useServices } from "@/hooks/useServices";

/** Opens the calendar at the day of a tapped reminder, closing any screen above the tabs. */
export function ReminderLinkHandler(): null {
  const router = useRouter();
  const { device } = useServices();
  const [rootSegment] = useSegments();

  const openDay = useEffectEvent((day: string) => {
    const href = { pathname: "/calendar", params: { day } } as const;
    // navigate would stack a second set of tabs, and dismissTo cannot switch between tabs.
    if (rootSegment !== "(tabs)" && router.canDismiss()) router.dismissTo(href);
    else router.navigate(href);
  });
  useEffect(() => device.reminders.onNotificationPress((day) => openDay(day)), [device]);
  return null;
}
