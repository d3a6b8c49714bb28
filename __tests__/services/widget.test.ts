import { startJapa } from "@/services/mantras";
import { countWidgetTap, getWidgetContent } from "@/services/widget";
import {
  addPresses,
  getDayTotal,
  launchCounter,
  listSessions,
  relaunchApp,
} from "@/test-utils/app";
import { buildMantra, launchWithData } from "@/test-utils/seed";

const launchWithWidget = () =>
  launchWithData({
    mantras: [buildMantra({ pressStep: 27 })],
    settings: { widgetMantraId: "mantra" },
  });

test("a tap adds one press step", () => {
  const app = launchWithWidget();
  countWidgetTap(app);
  expect(getWidgetContent(app)).toMatchObject({
    mantraName: "Gayatri",
    date: "Thu, 7 Jan",
    total: "27",
  });
});

test.each([
  [1, [54]],
  [30, [27, 27]],
])("taps %d minutes apart, each in a new process, give sessions %j", (minutes, expectedCounts) => {
  const app = launchWithWidget();
  countWidgetTap(app);
  jest.setSystemTime(Date.now() + minutes * 60_000);
  const relaunched = relaunchApp(app);
  countWidgetTap(relaunched);
  expect(listSessions(relaunched).map(({ count }) => count)).toEqual(expectedCounts);
});

test("undo on the counter does not remove a widget tap", () => {
  const app = launchWithWidget();
  startJapa(app, "mantra");
  addPresses(app, 3);
  countWidgetTap(app);
  app.counting.undoPress();
  app.counting.endSession();
  expect(listSessions(app).map(({ count }) => count)).toEqual([54, 27]);
});

test("the morning after, it shows 0 although no timer has run", () => {
  const app = launchWithWidget();
  countWidgetTap(app);
  jest.setSystemTime(new Date("2027-01-08T05:00:00+05:30"));
  expect(getWidgetContent(app)).toMatchObject({ date: "Fri, 8 Jan", total: "0" });
});

test("a tap that cannot be stored is marked as not saved", () => {
  const app = launchWithWidget();
  app.device.disk.remainingWrites = 0;
  countWidgetTap(app);
  expect(getWidgetContent(app)?.isSaved).toBe(false);
});

test("it shows and counts no mantra that the user did not choose", () => {
  const app = launchCounter();
  countWidgetTap(app);
  expect([getWidgetContent(app), getDayTotal(app)]).toEqual([null, 0]);
});

test("it is redrawn when the app leaves the foreground", () => {
  const app = launchWithWidget();
  startJapa(app, "mantra");
  addPresses(app, 2);
  app.device.system.setForeground(false);
  expect(app.device.widget.content?.total).toBe("54");
});
