import type { Vow } from "@/services/database";
import { shiftDay } from "@/services/dates";
import { correctSession } from "@/services/history";
import { startJapa } from "@/services/mantras";
import {
  abandonVow,
  createVow,
  createVowFormSchema,
  getVowPlan,
  getVowProgress,
  listVowMilestones,
} from "@/services/vows";
import { addPresses, listSessions, type App } from "@/test-utils/app";
import { buildDailySessions, buildMantra, buildVow, launchWithData } from "@/test-utils/seed";
import { TODAY, YESTERDAY } from "@/test-utils/time";

const TEN_DAYS_AGO = shiftDay(TODAY, -10);

/** Launches with a vow that began ten days ago and `dailyCount` on each day since. */
function launchWithVow(fields: Partial<Vow>, dailyCount: number) {
  return launchWithData({
    vows: [buildVow({ startDate: TEN_DAYS_AGO, ...fields })],
    sessions: buildDailySessions(YESTERDAY, 10, dailyCount),
  });
}

function readVow(app: App, id = "vow") {
  const { vows, totals } = app.counting.getLiveData();
  const vow = vows[id];
  const progress = getVowProgress(vow, totals, TODAY);
  return {
    vow,
    progress,
    plan: getVowPlan(vow, progress, totals, TODAY),
    milestones: listVowMilestones(vow, progress, TODAY),
  };
}

function countToday(app: App, pressCount: number, mantraId = "mantra") {
  startJapa(app, mantraId);
  addPresses(app, pressCount);
}

describe("rate and projection", () => {
  test("20,000 of one lakh in 10 days finishes in 40 days", () => {
    expect(readVow(launchWithVow({}, 2000)).progress).toMatchObject({
      dailyRate: 2000,
      finish: { day: "2027-02-16", dayCount: 40 },
    });
  });

  test("already counted adds to progress but not to the rate", () => {
    const { progress } = readVow(
      launchWithVow({ target: 2_400_000, alreadyCounted: 600_000 }, 3000),
    );
    expect(progress).toMatchObject({
      totalCount: 630_000,
      dailyRate: 3000,
      finish: { dayCount: 590 },
    });
  });

  test("the first day counts as one day", () => {
    const app = launchWithData({ vows: [buildVow()] });
    countToday(app, 50);
    expect(readVow(app).progress.dailyRate).toBe(50);
  });

  test("there is no projection without practice", () => {
    expect(readVow(launchWithData({ vows: [buildVow()] })).progress.finish.kind).toBe("noPractice");
  });

  test("one count towards 10 crore has no date", () => {
    const app = launchWithData({ vows: [buildVow({ target: 100_000_000 })] });
    countToday(app, 1);
    expect(readVow(app).progress.finish.kind).toBe("beyondCentury");
  });
});

describe("which counts a vow receives", () => {
  test("none from before its start date", () => {
    expect(readVow(launchWithVow({ startDate: YESTERDAY }, 100)).progress.totalCount).toBe(100);
  });

  test("none from another mantra", () => {
    const app = launchWithData({
      mantras: [buildMantra(), buildMantra({ id: "other" })],
      vows: [buildVow()],
    });
    countToday(app, 5, "other");
    expect(readVow(app).progress.totalCount).toBe(0);
  });

  test("two vows on one mantra both receive them", () => {
    const app = launchWithData({ vows: [buildVow(), buildVow({ id: "second" })] });
    countToday(app, 5);
    expect([readVow(app).progress.totalCount, readVow(app, "second").progress.totalCount]).toEqual([
      5, 5,
    ]);
  });

  test("none after it is abandoned, even on the same day", () => {
    const app = launchWithVow({}, 100);
    abandonVow(app, "vow");
    countToday(app, 5);
    expect(readVow(app).progress.totalCount).toBe(1000);
  });
});

describe("milestones", () => {
  test("a new vow with a past start date gets their dates", () => {
    const app = launchWithVow({}, 2000);
    const { vow } = readVow(app, createVow(app, buildVow({ startDate: TEN_DAYS_AGO })));
    expect(vow.milestones).toEqual([
      { pct: 10, reachedOn: "2027-01-01" },
      { pct: 20, reachedOn: YESTERDAY },
    ]);
  });

  test("those inside the already counted part are before tracking", () => {
    const { milestones } = readVow(
      launchWithVow({ target: 2_400_000, alreadyCounted: 600_000 }, 3000),
    );
    expect(milestones.slice(0, 3).map(({ status }) => status)).toEqual([
      "beforeTracking",
      "beforeTracking",
      "pending",
    ]);
  });
});

describe("completion", () => {
  function completeVow() {
    const app = launchWithVow({ target: 1002 }, 100);
    countToday(app, 2);
    return app;
  }

  test("stores the closing day and count", () => {
    const app = completeVow();
    addPresses(app, 5);
    app.counting.endSession();
    expect(app.database.store.getState().vows.vow).toMatchObject({
      status: "completed",
      completedAt: TODAY,
      closingCount: 1002,
    });
  });

  test("is taken back by undo, with its milestone", () => {
    const app = completeVow();
    app.counting.undoPress();
    const { vow } = readVow(app);
    expect([vow.status, vow.milestones.at(-1)?.pct]).toEqual(["active", 90]);
  });

  test("is reopened by a correction below the target", () => {
    const app = completeVow();
    correctSession(app, listSessions(app)[0], 99);
    expect(readVow(app).vow).toMatchObject({ status: "active", completedAt: null });
  });
});

describe("a planned daily count", () => {
  test("leaves the rest of today's share", () => {
    const app = launchWithVow({ plannedDaily: 1000 }, 1000);
    countToday(app, 300);
    expect(readVow(app).plan).toMatchObject({ remainingToday: 700, surplusCount: 0 });
  });

  test("is behind by what past days lack", () => {
    expect(readVow(launchWithVow({ plannedDaily: 1000 }, 900)).plan?.surplusCount).toBe(-1000);
  });

  test("finishes on the last planned day", () => {
    expect(readVow(launchWithVow({ plannedDaily: 1000 }, 900)).plan?.finish).toMatchObject({
      day: shiftDay(TEN_DAYS_AGO, 99),
    });
  });
});

test.each([
  ["target", "10,00,00,001"],
  ["plannedDaily", "0"],
  ["alreadyCounted", "1,00,000"],
])("the form rejects %s %j at its field", (field, value) => {
  const values = {
    mantraId: "mantra",
    target: "100000",
    startDate: TODAY,
    plannedDaily: "",
    alreadyCounted: "",
  };
  const { error } = createVowFormSchema("indian").safeParse({ ...values, [field]: value });
  expect(error?.issues.map(({ path }) => path)).toEqual([[field]]);
});
