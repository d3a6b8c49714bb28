import { formatTime } from "@/services/dates";
import { countWidgetTap } from "@/services/widget";
import { addPresses, getDayTotal, launchCounter } from "@/test-utils/app";

const ARRIVAL_TIME = Date.parse("2027-01-16T21:30-05:00");

/** Flies from India to New York while `Date` stays on Indian time, as it does on Hermes. */
function launchAndFlyWest() {
  const locale = { timeZone: "Asia/Kolkata" };
  const app = launchCounter({}, { locale, fixedDateTimeZone: locale.timeZone });
  app.database.commit({
    settings: { widgetMantraId: app.mantraId, locationConfirmedInZone: locale.timeZone },
  });
  app.device.system.setForeground(false);
  locale.timeZone = "America/New_York";
  jest.setSystemTime(ARRIVAL_TIME);
  return app;
}

function reopenAfterFlight() {
  const app = launchAndFlyWest();
  app.device.system.setForeground(true);
  return app;
}

test("a press counts on the new zone's date", () => {
  const app = reopenAfterFlight();
  addPresses(app, 1);
  expect(getDayTotal(app, "2027-01-16")).toBe(1);
});

test("a widget tap counts on the new zone's date before the app is reopened", () => {
  const app = launchAndFlyWest();
  countWidgetTap(app);
  expect(getDayTotal(app, "2027-01-16")).toBe(1);
});

test("past practice is added to the chosen day", () => {
  const app = reopenAfterFlight();
  app.counting.addPastPractice({ mantraId: app.mantraId, day: "2019-06-01", amount: 108 });
  expect(getDayTotal(app, "2019-06-01")).toBe(108);
});

test("times are shown on the new zone's clock", () => {
  reopenAfterFlight();
  expect(formatTime(ARRIVAL_TIME, false)).toBe("9:30 pm");
});

test("today ends at the new zone's midnight", () => {
  const { environment } = reopenAfterFlight();
  jest.advanceTimersByTime(Date.parse("2027-01-17T00:00-05:00") - ARRIVAL_TIME - 1);
  expect(environment.store.getState().today).toBe("2027-01-16");
  jest.advanceTimersByTime(1);
  expect(environment.store.getState().today).toBe("2027-01-17");
});

test("reminders are at 19:00 in the new zone, on both sides of its clock change", async () => {
  const app = reopenAfterFlight();
  app.database.commit({ settings: { remindersOn: true, mutedReminderTypes: [] } });
  jest.setSystemTime(Date.parse("2027-03-01T10:00-05:00"));
  await jest.advanceTimersByTimeAsync(0);
  const times = app.device.reminders
    .getScheduled()
    .map(({ triggerTime }) =>
      new Date(triggerTime).toLocaleTimeString("en-GB", { timeZone: "America/New_York" }),
    );
  expect(new Set(times)).toEqual(new Set(["19:00:00"]));
});
