import { StorageWriteError } from "@/services/database";
import { startJapa } from "@/services/mantras";
import {
  addPresses,
  getDayTotal,
  getNotice,
  getSessionTotal,
  launchCounter,
  listSessions,
  relaunchApp,
} from "@/test-utils/app";
import { NOW, TODAY, YESTERDAY } from "@/test-utils/time";

describe("a press", () => {
  test("is one write, however long the session", () => {
    const app = launchCounter();
    addPresses(app, 5000);
    const { writeCount } = app.device.disk;
    addPresses(app, 1);
    expect(app.device.disk.writeCount - writeCount).toBe(1);
  });

  test("is stored before listeners hear of it", () => {
    const app = launchCounter();
    const storedCounts: number[] = [];
    app.counting.store.subscribe(() =>
      storedCounts.push(app.device.storage.journal.getKeys().length),
    );
    addPresses(app, 2);
    expect(storedCounts).toEqual([1, 2]);
  });
});

describe("after a kill", () => {
  test("the session resumes at its bead", () => {
    const app = launchCounter();
    addPresses(app, 57);
    const relaunched = relaunchApp(app);
    startJapa(relaunched, app.mantraId);
    expect(getSessionTotal(relaunched)).toBe(57);
  });

  test("an undone press stays undone", () => {
    const app = launchCounter();
    addPresses(app, 3);
    app.counting.undoPress();
    expect(getDayTotal(relaunchApp(app))).toBe(2);
  });

  test("a session from an earlier day is closed at its last press", () => {
    const app = launchCounter();
    addPresses(app, 57);
    jest.setSystemTime(new Date("2027-01-08T06:00:00+05:30"));
    expect(relaunchApp(app).database.getSessions("2027-01")).toMatchObject([
      { count: 57, endedAt: NOW.toISOString() },
    ]);
  });

  test.each([0, 1, 2, 3, 4, 5, 6, 7])(
    "totals agree with sessions when %d writes of End landed",
    (writeCount) => {
      const app = launchCounter();
      addPresses(app, 3);
      app.device.disk.remainingWrites = writeCount;
      app.counting.endSession();
      const relaunched = relaunchApp(app);
      expect(getDayTotal(relaunched)).toBe(3);
      expect(listSessions(relaunched)).toMatchObject([{ count: 3 }]);
    },
  );
});

describe("on a full disk", () => {
  function countOnFullDisk() {
    const app = launchCounter();
    app.device.disk.remainingWrites = 0;
    addPresses(app, 3);
    return app;
  }

  test("the count is kept in memory", () => {
    expect(getSessionTotal(countOnFullDisk())).toBe(3);
  });

  test("the user is told by toast and vibration", () => {
    const app = countOnFullDisk();
    expect(getNotice(app)).toMatch("Storage is full");
    expect(app.device.haptics.patterns.at(-1)).toBe("saveFailed");
  });

  test("the next press saves the earlier ones", () => {
    const app = countOnFullDisk();
    app.device.disk.remainingWrites = Infinity;
    addPresses(app, 1);
    expect(getDayTotal(relaunchApp(app))).toBe(4);
  });

  test("a retry after End saves the count", () => {
    const app = countOnFullDisk();
    app.counting.endSession();
    app.device.disk.remainingWrites = Infinity;
    app.counting.retrySave();
    expect(getDayTotal(relaunchApp(app), TODAY)).toBe(3);
  });

  test("past practice is refused, so that saving the form again adds it once", () => {
    const app = countOnFullDisk();
    const entry = { mantraId: app.mantraId, day: YESTERDAY, amount: 108 };
    expect(() => app.counting.addPastPractice(entry)).toThrow(StorageWriteError);
    expect(getDayTotal(app, YESTERDAY)).toBe(0);
  });
});
