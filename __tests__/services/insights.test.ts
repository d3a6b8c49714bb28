import { applyDeltas } from "@/services/database";
import {
  compareWeeks,
  countRecentPractisedDays,
  findBestWeekday,
  getHeatLevel,
  getHeatMapScale,
  listLifetimeTotals,
} from "@/services/insights";
import { buildDailySessions, launchWithData } from "@/test-utils/seed";
import { TODAY } from "@/test-utils/time";

function buildTotals(counts: Record<string, number>) {
  return applyDeltas(
    {},
    Object.entries(counts).map(([day, amount]) => ({ day, amount, mantraId: "mantra" })),
  );
}

describe("compareWeeks", () => {
  const totals = buildTotals({
    "2026-12-28": 100,
    "2027-01-02": 100,
    "2027-01-03": 50,
    [TODAY]: 200,
  });

  test("the change is relative to the whole of last week", () => {
    expect(compareWeeks(totals, TODAY, 0).percentChange).toBe(25);
  });

  test("last week to date stops at today's weekday", () => {
    expect(compareWeeks(totals, TODAY, 0).lastWeekToDate).toBe(100);
  });

  test("the week starts on the device's first weekday", () => {
    expect(compareWeeks(totals, TODAY, 1)).toMatchObject({
      thisWeekTotal: 200,
      lastWeekTotal: 250,
    });
  });

  test("there is no percentage after an empty week", () => {
    expect(compareWeeks(buildTotals({ [TODAY]: 1 }), TODAY, 0).percentChange).toBeNull();
  });
});

test("consistency covers today and the 29 days before", () => {
  expect(
    countRecentPractisedDays(buildTotals({ "2026-12-08": 1, "2026-12-09": 1, [TODAY]: 1 }), TODAY),
  ).toBe(2);
});

describe("findBestWeekday", () => {
  test("prefers more days to a larger total", () => {
    expect(
      findBestWeekday(buildTotals({ "2026-12-28": 1, "2027-01-04": 1, [TODAY]: 999 }), TODAY)
        ?.weekday,
    ).toBe(1);
  });

  test("breaks a tie by the larger total", () => {
    expect(findBestWeekday(buildTotals({ "2027-01-04": 1, [TODAY]: 2 }), TODAY)?.weekday).toBe(4);
  });

  test("ignores practice 12 weeks ago", () => {
    expect(findBestWeekday(buildTotals({ "2026-10-15": 1 }), TODAY)).toBeNull();
  });
});

describe("the heat map", () => {
  const scale = getHeatMapScale(
    buildTotals({ "2026-12-19": 600_000, "2027-01-05": 108, [TODAY]: 108 }),
    TODAY,
    0,
  );

  test("reaches back to the first session", () => {
    expect(scale.weekCount).toBe(4);
  });

  test("is not dimmed by one exceptional day", () => {
    expect(getHeatLevel(108, scale)).toBe(4);
  });
});

test("lifetime totals merge the deleted mantras", () => {
  const sessions = buildDailySessions(TODAY, 3, 10).map((session, index) => ({
    ...session,
    mantraId: ["mantra", "a", "b"][index],
  }));
  expect(listLifetimeTotals(launchWithData({ sessions }).counting.getLiveData())).toMatchObject([
    { name: "(deleted mantra)", count: 20 },
    { name: "Gayatri", count: 10 },
  ]);
});
