import { createBackup } from "@/services/backup";
import type { RoutineStep } from "@/services/database";
import { deleteReading } from "@/services/readings";
import { saveRoutine } from "@/services/routines";
import { addPresses, getDayTotal, getSessionTotal, relaunchApp, type App } from "@/test-utils/app";
import { buildMantra, buildReading, launchWithData } from "@/test-utils/seed";
import { TODAY } from "@/test-utils/time";

const FIRST: RoutineStep = { kind: "mantra", refId: "first", target: 27 };
const SECOND: RoutineStep = { kind: "mantra", refId: "second", target: 27 };
const READING: RoutineStep = { kind: "reading", refId: "reading", target: 2 };

function startRun(steps: RoutineStep[], pressStep = 1) {
  const app = launchWithData({
    mantras: [buildMantra({ id: "first", pressStep }), buildMantra({ id: "second" })],
    readings: [buildReading({ position: 17 })],
    routines: [{ id: "routine", name: "Morning", steps }],
  });
  const runId = app.routineRunner.createRun("routine");
  app.routineRunner.enterRun(runId);
  return { ...app, runId };
}

const getStepIndex = (app: App) => app.routineRunner.store.getState().openRun?.stepIndex;
const getMantraTotals = (app: App) => ["first", "second"].map((id) => getDayTotal(app, TODAY, id));

test("54 earbud presses while locked land on the right mantras", async () => {
  const app = startRun([FIRST, SECOND]);
  app.device.system.setForeground(false);
  for (let index = 0; index < 54; index++) {
    await jest.advanceTimersByTimeAsync(200);
    app.device.mediaSession.pressButton();
  }
  expect(getMantraTotals(app)).toEqual([27, 27]);
});

test("the end of a step has its own signal", () => {
  const app = startRun([FIRST, SECOND]);
  addPresses(app, 27);
  expect(app.device.haptics.patterns.at(-1)).toBe("step");
});

test("a press past the target stays with its mantra and advances once", () => {
  const app = startRun(
    [
      { ...FIRST, target: 100 },
      { ...SECOND, target: 1 },
    ],
    108,
  );
  addPresses(app, 1);
  expect(getMantraTotals(app)).toEqual([108, 0]);
  expect(getStepIndex(app)).toBe(1);
});

test("the last step finishes the run and stops counting", () => {
  const app = startRun([FIRST]);
  addPresses(app, 30);
  expect(app.database.store.getState().routineRuns[app.runId].done).toBe(true);
  expect(getDayTotal(app)).toBe(27);
});

test("a run resumes in the middle of a step after a kill", () => {
  const app = startRun([FIRST, SECOND]);
  addPresses(app, 40);
  const relaunched = relaunchApp(app);
  relaunched.routineRunner.enterRun(app.runId);
  expect([getStepIndex(relaunched), getSessionTotal(relaunched)]).toEqual([1, 13]);
});

test("a run that was left needs only the rest of its step", () => {
  const app = startRun([FIRST, SECOND]);
  addPresses(app, 20);
  app.routineRunner.leaveRun();
  app.routineRunner.enterRun(app.runId);
  addPresses(app, 8);
  expect(getMantraTotals(app)).toEqual([27, 1]);
});

test("a run advances on a full disk", () => {
  const app = startRun([FIRST, SECOND]);
  app.device.disk.remainingWrites = 0;
  addPresses(app, 30);
  expect(getMantraTotals(app)).toEqual([27, 3]);
});

test("a skipped step keeps its counts", () => {
  const app = startRun([FIRST, SECOND]);
  addPresses(app, 5);
  app.routineRunner.skipStep();
  addPresses(app, 1);
  expect(getMantraTotals(app)).toEqual([5, 1]);
});

test("a step whose mantra is gone is passed over", () => {
  expect(getStepIndex(startRun([{ ...FIRST, refId: "deleted" }, SECOND]))).toBe(1);
});

test("a reading step advances at its target", () => {
  const app = startRun([READING, FIRST]);
  app.routineRunner.markUnitsRead(1);
  expect(getStepIndex(app)).toBe(0);
  app.routineRunner.markUnitsRead(1);
  expect(getStepIndex(app)).toBe(1);
});

test("a finished reading begins again by itself", () => {
  const app = startRun([READING]);
  app.routineRunner.markUnitsRead(2);
  expect(app.database.store.getState().readings.reading).toMatchObject({
    position: 1,
    completionCount: 1,
  });
});

test("reading adds nothing to the day's total", () => {
  const app = startRun([READING]);
  app.routineRunner.markUnitsRead(2);
  expect(getDayTotal(app)).toBe(0);
});

test("deleting a reading removes only its steps", () => {
  const app = startRun([READING, FIRST]);
  deleteReading(app, "reading");
  expect(app.database.store.getState().routines.routine.steps).toEqual([FIRST]);
});

test.each([
  ["renaming", [FIRST, SECOND], false],
  ["reordering", [SECOND, FIRST], true],
])("after %s, whether the unfinished run is closed", (_edit, steps, expectedDone) => {
  const app = startRun([FIRST, SECOND]);
  app.routineRunner.leaveRun();
  saveRoutine(app, { name: "Evening", steps }, "routine");
  expect(app.database.store.getState().routineRuns[app.runId].done).toBe(expectedDone);
});

describe("after three finished runs", () => {
  function finishThreeRuns() {
    const app = startRun([FIRST]);
    const runIds = [app.runId];
    while (runIds.length <= 3) {
      addPresses(app, FIRST.target);
      runIds.push(app.routineRunner.createRun("routine"));
      app.routineRunner.enterRun(runIds.at(-1)!);
    }
    return { app: relaunchApp(app), runIds };
  }

  const listLoadedRunIds = (app: App) => Object.keys(app.database.store.getState().routineRuns);

  test("a launch reads only the current run", () => {
    const { app, runIds } = finishThreeRuns();
    expect(listLoadedRunIds(app)).toEqual(runIds.slice(-1));
  });

  test("a backup holds every run", () => {
    const { app, runIds } = finishThreeRuns();
    expect(createBackup(app).routineRuns.map(({ id }) => id)).toEqual(runIds);
  });

  test("a restore keeps every run and loads only the current one", () => {
    const { app, runIds } = finishThreeRuns();
    const { routineRuns } = createBackup(app);
    const restoredApp = launchWithData({ routineRuns });
    expect(createBackup(restoredApp).routineRuns).toEqual(routineRuns);
    expect(listLoadedRunIds(restoredApp)).toEqual(runIds.slice(-1));
  });
});
