import notifee, {
  AlarmType,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from "@notifee/react-native";
import { Platform } from "react-native";

import type { ReminderDevice, ReminderNotification } from "../reminders";

const CHANNEL = { id: "reminders", name: "Observance reminders" };

async function canNotify({ authorizationStatus }: NotificationSettings): Promise<boolean> {
  return (
    authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(CHANNEL.id))
  );
}

async function scheduleNotification({
  id,
  triggerTime,
  title,
  body,
  day,
}: ReminderNotification): Promise<void> {
  await notifee.createChannel(CHANNEL);
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: { day },
      android: {
        channelId: CHANNEL.id,
        smallIcon: "notification_icon",
        pressAction: { id: "default" },
        style: { type: AndroidStyle.BIGTEXT, text: body },
      },
      ios: { sound: "default" },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: triggerTime,
      // Notifee drops an exact alarm without SCHEDULE_EXACT_ALARM, which Android 14 withholds.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** Call at module level: Notifee needs its background handler before any screen is mounted. */
export function createReminderDevice(): ReminderDevice {
  let pressListener: ((day: string) => void) | null = null;
  let pendingDay: string | null = null;

  function reportPress(notification: Notification | undefined): void {
    const day = notification?.data?.day;
    if (typeof day !== "string") return;
    if (pressListener) pressListener(day);
    else pendingDay = day;
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) reportPress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));

  return {
    scheduleNotification,
    hasPermission: async () => canNotify(await notifee.getNotificationSettings()),
    requestPermission: async () => canNotify(await notifee.requestPermission()),
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancelNotification: (id) => notifee.cancelTriggerNotification(id),
    onNotificationPress(listener) {
      pressListener = listener;
      if (pendingDay !== null) listener(pendingDay);
      pendingDay = null;
      // iOS reports the launching tap as an event.
      if (Platform.OS === "android") {
        void notifee.getInitialNotification().then((initial) => reportPress(initial?.notification));
      }
      return () => {
        pressListener = null;
      };
    },
  };
}
