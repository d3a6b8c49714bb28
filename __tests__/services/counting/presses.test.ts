import { startJapa } from "@/services/mantras";
import {
  addPresses,
  getDayTotal,
  getSessionTotal,
  launchCounter,
  listSessions,
} from "@/test-utils/app";
import { TODAY } from "@/test-utils/time";

test("a press adds the press step", () => {
  const app = launchCounter({ pressStep: 27 });
  addPresses(app, 2);
  expect(getSessionTotal(app)).toBe(54);
});

test("the 108th press completes a mala", () => {
  const app = launchCounter();
  addPresses(app, 109);
  expect(app.device.haptics.patterns.slice(-3)).toEqual(["tick", "mala", "tick"]);
});

test("a press that crosses several malas signals once", () => {
  const app = launchCounter({ pressStep: 500 });
  addPresses(app, 1);
  expect(app.device.haptics.patterns).toEqual(["mala"]);
});

test("a paused session neither counts nor ticks", () => {
  const app = launchCounter();
  app.counting.setPaused(true);
  addPresses(app, 3);
  expect(getSessionTotal(app)).toBe(0);
  expect(app.device.haptics.patterns).toEqual([]);
});

test("undo removes one press", () => {
  const app = launchCounter({ pressStep: 27 });
  addPresses(app, 3);
  app.counting.undoPress();
  expect(getSessionTotal(app)).toBe(54);
});

test("undo stops at the start of the session", () => {
  const app = launchCounter();
  addPresses(app, 5);
  app.counting.endSession();
  startJapa(app, app.mantraId);
  addPresses(app, 1);
  app.counting.undoPress();
  app.counting.undoPress();
  expect(getDayTotal(app)).toBe(5);
});

test("a session of 0 is not kept", () => {
  const app = launchCounter();
  addPresses(app, 1);
  app.counting.undoPress();
  app.counting.endSession();
  expect(listSessions(app)).toEqual([]);
});

test("a session lists each input that it used", () => {
  const app = launchCounter();
  addPresses(app, 2, "tap");
  addPresses(app, 2, "media");
  app.counting.endSession();
  expect(listSessions(app)).toMatchObject([{ count: 4, inputSources: ["tap", "media"] }]);
});

describe("across midnight", () => {
  function countAcrossMidnight(pressesAfterMidnight: number) {
    jest.setSystemTime(new Date("2027-01-07T23:58:00+05:30"));
    const app = launchCounter();
    addPresses(app, 60);
    jest.advanceTimersByTime(3 * 60_000);
    addPresses(app, pressesAfterMidnight);
    return app;
  }

  test("one session is split between the days", () => {
    const app = countAcrossMidnight(48);
    app.counting.endSession();
    expect(listSessions(app)).toMatchObject([
      { count: 108, dayCounts: { [TODAY]: 60, "2027-01-08": 48 } },
    ]);
  });

  test("undo takes from the day of the press", () => {
    const app = countAcrossMidnight(1);
    app.counting.undoPress();
    app.counting.undoPress();
    expect([getDayTotal(app, TODAY), getDayTotal(app, "2027-01-08")]).toEqual([59, 0]);
  });

  test("today rolls over without a press", () => {
    expect(countAcrossMidnight(0).environment.store.getState().today).toBe("2027-01-08");
  });
});

test("a change of time zone does not relabel a press", () => {
  const app = launchCounter();
  addPresses(app, 10);
  setTimeZone("America/Los_Angeles");
  addPresses(app, 5);
  app.counting.endSession();
  expect([getDayTotal(app, "2027-01-06"), getDayTotal(app, TODAY)]).toEqual([5, 10]);
});
