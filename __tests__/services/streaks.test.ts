import { shiftDay, toDayKey } from "@/services/dates";
import { correctSession } from "@/services/history";
import { startJapa } from "@/services/mantras";
import { getCurrentStreak } from "@/services/streaks";
import { addPresses, launchCounter, listSessions, type App } from "@/test-utils/app";
import { buildDailySessions, launchWithData } from "@/test-utils/seed";
import { TODAY, YESTERDAY } from "@/test-utils/time";

const getStreak = (app: App) =>
  getCurrentStreak(app.counting.getLiveData().totals, toDayKey(Date.now()));
const getBadges = (app: App) => Object.values(app.counting.getLiveData().badges);
const launchWithStreak = (lastDay: string, dayCount: number) =>
  launchWithData({ sessions: buildDailySessions(lastDay, dayCount, 108) });

test("the streak ends yesterday until today has practice", () => {
  expect(getStreak(launchWithStreak(YESTERDAY, 5))).toBe(5);
});

test("a missed day ends the streak", () => {
  expect(getStreak(launchWithStreak("2027-01-05", 5))).toBe(0);
});

test("a widget tap on the 40th day awards Mandala", () => {
  const app = launchWithStreak(YESTERDAY, 39);
  app.counting.addWidgetPress("mantra");
  expect(getBadges(app)).toEqual([{ days: 40, awardedOn: TODAY }]);
});

test("undo takes back the badge that its press earned", () => {
  const app = launchWithStreak(YESTERDAY, 39);
  startJapa(app, "mantra");
  addPresses(app, 1);
  app.counting.undoPress();
  app.counting.endSession();
  expect(getBadges(app)).toEqual([]);
});

test("filling the gap between 20 and 19 days gives 40 and one Mandala", () => {
  const gapDay = shiftDay(TODAY, -19);
  const app = launchWithData({
    sessions: [
      ...buildDailySessions(shiftDay(gapDay, -1), 20, 108),
      ...buildDailySessions(TODAY, 19, 108),
    ],
  });
  app.counting.addPastPractice({ mantraId: "mantra", day: gapDay, amount: 108 });
  expect(getStreak(app)).toBe(40);
  expect(getBadges(app)).toHaveLength(1);
});

test("a badge outlives a correction that breaks its streak", () => {
  const app = launchWithStreak(TODAY, 40);
  correctSession(app, listSessions(app)[10], 0);
  expect(getBadges(app)).toEqual([{ days: 40, awardedOn: TODAY }]);
});

test("1000 days award all five badges", () => {
  expect(getBadges(launchWithStreak(TODAY, 1000)).map(({ days }) => days)).toEqual([
    40, 90, 120, 365, 1000,
  ]);
});

test.each([
  ["America/New_York", "2027-03-13"],
  ["America/New_York", "2027-11-06"],
  ["Europe/London", "2027-03-27"],
  ["Australia/Lord_Howe", "2027-04-03"],
  ["America/Santiago", "2027-09-04"],
])(
  "practice just before midnight keeps a streak across the clock change in %s after %s",
  (timeZone, firstDay) => {
    setTimeZone(timeZone);
    const app = launchCounter();
    for (const offset of [0, 1, 2]) {
      jest.setSystemTime(new Date(`${shiftDay(firstDay, offset)}T23:45`));
      addPresses(app, 1);
    }
    expect(getStreak(app)).toBe(3);
  },
);

test("a flight west to yesterday's date keeps the streak", () => {
  const app = launchWithStreak(TODAY, 10);
  setTimeZone("America/Los_Angeles");
  expect(getStreak(app)).toBe(9);
});
