import { createServices } from "@/services";
import type { Settings } from "@/services/database";
import { createFakeDevice, type FakeDevice } from "@/test-utils/fake-device";
import { dumpStorage } from "@/test-utils/memory-storage";
import { LOCATIONS } from "@/test-utils/panchanga";

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function startApp(device = createFakeDevice()) {
  const services = createServices(device);
  async function updateSettings(settings: Partial<Settings>) {
    services.database.commit({ settings });
    await flushPromises();
  }
  async function reopenApp() {
    device.system.setForeground(false);
    device.system.setForeground(true);
    await flushPromises();
  }
  await flushPromises();
  return {
    ...services,
    device,
    updateSettings,
    reopenApp,
    getScheduled: device.reminders.getScheduled,
  };
}

async function startWithReminders(device?: FakeDevice) {
  const app = await startApp(device);
  await app.updateSettings({ remindersOn: true });
  return app;
}

function createDeviceWithoutPermission({ isGrantedOnRequest = false } = {}) {
  const device = createFakeDevice();
  Object.assign(device.reminders.permission, { isGranted: false, isGrantedOnRequest });
  return device;
}

const cloneDevice = (device: FakeDevice) =>
  createFakeDevice({ storage: dumpStorage(device.storage) });

beforeEach(() => jest.setSystemTime(new Date("2027-01-17T10:00+05:30")));

describe("scheduling", () => {
  test("turning reminders on schedules tonight's", async () => {
    const app = await startWithReminders();
    expect(app.getScheduled()[0].triggerTime).toBe(Date.parse("2027-01-17T19:00+05:30"));
  });

  test("turning reminders off cancels them all", async () => {
    const app = await startWithReminders();
    await app.updateSettings({ remindersOn: false });
    expect(app.getScheduled()).toEqual([]);
  });

  test("a change of tradition removes the reminder of the old day", async () => {
    const app = await startWithReminders();
    await app.updateSettings({ tradition: "vaishnava" });
    expect(app.getScheduled().filter(({ title }) => title.includes("Putrada"))).toMatchObject([
      { day: "2027-01-19" },
    ]);
  });

  test("the last of several quick changes wins", async () => {
    const app = await startApp();
    app.database.commit({ settings: { remindersOn: true } });
    await Promise.resolve();
    await app.updateSettings({ remindersOn: false });
    expect(app.getScheduled()).toEqual([]);
  });

  test("a restore schedules for the restored location", async () => {
    const app = await startApp();
    const staged = app.database.stageGeneration();
    staged.write({
      settings: { remindersOn: true, location: { ...LOCATIONS.pune, tz: "unknown" } },
    });
    staged.activate();
    await flushPromises();
    expect(app.getScheduled()[0].body).toContain("Monday, 18 January in Pune");
  });

  test("a change of time zone moves the reminders to its 19:00", async () => {
    const app = await startWithReminders();
    setTimeZone("Europe/London");
    await app.reopenApp();
    expect(
      new Set(app.getScheduled().map(({ triggerTime }) => new Date(triggerTime).getUTCHours())),
    ).toEqual(new Set([19]));
  });

  test("a launch restores alarms that the system lost", async () => {
    const app = await startWithReminders();
    const relaunched = await startApp(cloneDevice(app.device));
    expect(relaunched.getScheduled()).toEqual(app.getScheduled());
  });

  test("a headless start schedules nothing", async () => {
    const device = cloneDevice((await startWithReminders()).device);
    device.system.setForeground(false);
    expect((await startApp(device)).getScheduled()).toEqual([]);
  });

  test("an unrelated setting does not reschedule", async () => {
    const app = await startWithReminders();
    const scheduleNotification = jest.spyOn(app.device.reminders, "scheduleNotification");
    await app.updateSettings({ haptics: false });
    expect(scheduleNotification).not.toHaveBeenCalled();
  });

  test("full storage does not stop rescheduling", async () => {
    const app = await startWithReminders();
    app.device.disk.remainingWrites = 0;
    jest.setSystemTime(new Date("2027-10-28T10:00"));
    await app.reopenApp();
    expect(app.getScheduled()[0].title).toBe("Tomorrow: Diwali");
  });
});

describe("a reminder that is due", () => {
  test("is not repeated when its time is moved later after a relaunch", async () => {
    const { device } = await startWithReminders();
    jest.setSystemTime(new Date("2027-01-17T19:05"));
    const relaunched = await startApp(cloneDevice(device));
    await relaunched.updateSettings({ reminderTime: "21:00" });
    expect(relaunched.getScheduled()[0].day).toBe("2027-01-20");
  });

  test("is not cancelled while the system delays it", async () => {
    const app = await startWithReminders();
    jest.setSystemTime(new Date("2027-01-17T19:05"));
    await app.reopenApp();
    expect(app.getScheduled()[0].day).toBe("2027-01-18");
  });
});

describe("permission", () => {
  test("is not requested while reminders are off", async () => {
    const { device } = await startApp(createDeviceWithoutPermission());
    expect(device.reminders.permission.requestCount).toBe(0);
  });

  test("granted at the prompt lets scheduling continue", async () => {
    const app = await startWithReminders(
      createDeviceWithoutPermission({ isGrantedOnRequest: true }),
    );
    expect(app.getScheduled()[0].day).toBe("2027-01-18");
  });

  test("denied at the prompt turns reminders off", async () => {
    const app = await startWithReminders(createDeviceWithoutPermission());
    expect(app.database.store.getState().settings.remindersOn).toBe(false);
    expect(app.reminders.store.getState().isPermissionDenied).toBe(true);
  });

  test("revoked later turns reminders off at the next opening", async () => {
    const app = await startWithReminders();
    app.device.reminders.permission.isGranted = false;
    await app.reopenApp();
    expect(app.database.store.getState().settings.remindersOn).toBe(false);
    expect(app.getScheduled()).toEqual([]);
  });

  test("granted in the system settings clears the hint", async () => {
    const app = await startWithReminders(createDeviceWithoutPermission());
    app.device.reminders.permission.isGranted = true;
    await app.reopenApp();
    expect(app.reminders.store.getState().isPermissionDenied).toBe(false);
  });
});
