import { indexById } from "@/services/database";
import { correctSession, createPastPracticeSchema, listHistoryDays } from "@/services/history";
import { addPresses, getDayTotal, launchCounter, listSessions } from "@/test-utils/app";
import { buildDailySessions, buildMantra, launchWithData } from "@/test-utils/seed";
import { TODAY, YESTERDAY } from "@/test-utils/time";

describe("past practice", () => {
  const schema = createPastPracticeSchema(indexById([buildMantra()]), TODAY, "indian");
  const values = { mantraId: "mantra", day: YESTERDAY, quantity: "16", unit: "malas" };

  test("16 malas for yesterday adds 1,728 to yesterday", () => {
    const app = launchWithData({});
    app.counting.addPastPractice(schema.parse(values));
    expect([getDayTotal(app, YESTERDAY), getDayTotal(app, TODAY)]).toEqual([1728, 0]);
  });

  test.each([
    ["day", "2027-01-08"],
    ["quantity", "0"],
    ["quantity", "1,000,000"],
  ])("rejects %s %j at its field", (field, value) => {
    expect(schema.safeParse({ ...values, [field]: value }).error?.issues[0].path).toEqual([field]);
  });
});

test.each([
  [200, [60, 140]],
  [70, [60, 10]],
  [50, [50, 0]],
  [0, [0, 0]],
])("correcting a session of 60 + 48 across midnight to %d gives %j", (count, expectedTotals) => {
  const session = {
    ...buildDailySessions(YESTERDAY, 1, 108)[0],
    dayCounts: { [YESTERDAY]: 60, [TODAY]: 48 },
  };
  const app = launchWithData({ sessions: [session] });
  correctSession(app, session, count);
  expect([getDayTotal(app, YESTERDAY), getDayTotal(app, TODAY)]).toEqual(expectedTotals);
});

test("a session that is still in the journal can be corrected", () => {
  const app = launchCounter();
  addPresses(app, 5);
  correctSession(app, listSessions(app)[0], 108);
  expect(getDayTotal(app)).toBe(108);
});

test("the list reads only the months that it needs, newest first", () => {
  const days = listHistoryDays(
    launchWithData({ sessions: buildDailySessions(TODAY, 400, 108) }),
    20,
  );
  expect([days.at(0)?.day, days.at(-1)?.day]).toEqual([TODAY, "2026-12-01"]);
});
