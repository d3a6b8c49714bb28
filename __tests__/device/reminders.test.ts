import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  type NotificationSettings,
} from "@notifee/react-native";
import { Platform } from "react-native";

import { createReminderDevice } from "@/device/native/reminders";

// Only the native module is replaced, so Notifee's own validation of the arguments runs.
jest.mock("@notifee/react-native", () => {
  jest.requireActual("react-native").NativeModules.NotifeeApiModule = {
    addListener: () => {},
    removeListeners: () => {},
    createTriggerNotification: async () => {},
  };
  return jest.requireActual("@notifee/react-native");
});

const mockNotifee = {
  createChannel: jest.spyOn(notifee, "createChannel"),
  createTriggerNotification: jest.spyOn(notifee, "createTriggerNotification"),
  getInitialNotification: jest.spyOn(notifee, "getInitialNotification"),
  getNotificationSettings: jest.spyOn(notifee, "getNotificationSettings"),
  isChannelBlocked: jest.spyOn(notifee, "isChannelBlocked"),
  onBackgroundEvent: jest.spyOn(notifee, "onBackgroundEvent"),
  onForegroundEvent: jest.spyOn(notifee, "onForegroundEvent"),
};
const notification = { data: { day: "2027-01-18" } };

beforeEach(() => jest.clearAllMocks());

test("a notification uses an alarm that needs no exact-alarm permission", async () => {
  const triggerTime = Date.now() + 3_600_000;
  await createReminderDevice().scheduleNotification({
    id: "reminder-1",
    triggerTime,
    title: "Title",
    body: "Body",
    day: "2027-01-18",
  });
  const [{ id: channelId }] = mockNotifee.createChannel.mock.lastCall!;
  expect(mockNotifee.createTriggerNotification.mock.lastCall).toMatchObject([
    { id: "reminder-1", ...notification, android: { channelId, pressAction: { id: "default" } } },
    { timestamp: triggerTime, alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } },
  ]);
});

test.each([
  ["AUTHORIZED", false, true],
  ["PROVISIONAL", false, true],
  ["AUTHORIZED", true, false],
  ["DENIED", false, false],
  ["NOT_DETERMINED", false, false],
] as const)(
  "status %s with isChannelBlocked %s gives permission %s",
  async (status, isBlocked, expected) => {
    mockNotifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus[status],
    } as NotificationSettings);
    mockNotifee.isChannelBlocked.mockResolvedValue(isBlocked);
    expect(await createReminderDevice().hasPermission()).toBe(expected);
  },
);

test("a background tap is kept for the first subscriber only", async () => {
  const device = createReminderDevice();
  await mockNotifee.onBackgroundEvent.mock.lastCall![0]({
    type: EventType.PRESS,
    detail: { notification },
  });
  const listener = jest.fn();
  const unsubscribe = device.onNotificationPress(listener);
  unsubscribe();
  device.onNotificationPress(listener);
  expect(listener.mock.calls).toEqual([["2027-01-18"]]);
});

test.each([
  ["PRESS", 1],
  ["DELIVERED", 0],
  ["DISMISSED", 0],
] as const)("a foreground %s event reports %i taps", (type, callCount) => {
  const listener = jest.fn();
  createReminderDevice().onNotificationPress(listener);
  mockNotifee.onForegroundEvent.mock.lastCall![0]({
    type: EventType[type],
    detail: { notification },
  });
  expect(listener).toHaveBeenCalledTimes(callCount);
});

test("the tap that launched the app is reported on Android", async () => {
  const platform = jest.replaceProperty(Platform, "OS", "android");
  mockNotifee.getInitialNotification.mockResolvedValue({
    notification,
    pressAction: { id: "default" },
  });
  const day = await new Promise((resolve) => createReminderDevice().onNotificationPress(resolve));
  platform.restore();
  expect(day).toBe("2027-01-18");
});
