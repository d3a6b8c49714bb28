import * as fc from "fast-check";

import { recountDailyTotals } from "@/dev/sample-data";
import { createBackup, restoreBackup } from "@/services/backup";
import { tryWrite, type Session } from "@/services/database";
import { shiftDay, toDayKey } from "@/services/dates";
import { correctSession } from "@/services/history";
import { startJapa } from "@/services/mantras";
import { sumValues } from "@/services/numbers";
import { countWidgetTap } from "@/services/widget";

import { listSessions, relaunchApp } from "./app";
import { buildMantra, buildVow, launchWithData } from "./seed";

const PRESS_STEPS: Record<string, number> = { mantra: 1, other: 27 };
const TIME_ZONES = ["Asia/Kolkata", "America/New_York", "Pacific/Auckland"];

/** A change that the user made. `key` is "<day> <mantra id>". */
interface Delta {
  key: string;
  amount: number;
}

/** Drives the real services with user actions and faults, beside a plain model of the counts. */
export function createSimulation() {
  let app = launchWithData({
    mantras: Object.entries(PRESS_STEPS).map(([id, pressStep]) => buildMantra({ id, pressStep })),
    vows: [buildVow({ target: 500 })],
    routines: [
      {
        id: "routine",
        name: "Morning",
        steps: Object.keys(PRESS_STEPS).map((refId) => ({ kind: "mantra", refId, target: 30 })),
      },
    ],
    settings: { widgetMantraId: "mantra" },
  });
  /** Counts that the app has reported as saved, by Delta key. */
  let savedCounts: Record<string, number> = {};
  let unsavedDeltas: Delta[] = [];
  /** The newest delta at each total of a session, keyed by "<session id> <total>". */
  const undoDeltas = new Map<string, Delta>();
  let pressCount = 0;

  const getActiveSession = () => app.counting.store.getState().activeSession;
  const createDelta = (mantraId: string, amount: number, day = toDayKey(Date.now())) => ({
    key: `${day} ${mantraId}`,
    amount,
  });

  function addDeltas(counts: Record<string, number>, deltas: Delta[]) {
    for (const { key, amount } of deltas) {
      counts[key] = (counts[key] ?? 0) + amount;
      if (counts[key] === 0) delete counts[key];
    }
    return counts;
  }

  function recordDeltas(...deltas: Delta[]) {
    unsavedDeltas.push(...deltas);
    if (!app.counting.store.getState().hasUnsavedChanges)
      addDeltas(savedCounts, unsavedDeltas.splice(0));
  }

  function readActualCounts() {
    const { sessions, dailyTotals } = createBackup(app);
    expect(dailyTotals).toEqual(recountDailyTotals(sessions as Session[]));
    return addDeltas(
      {},
      dailyTotals.flatMap(({ date, mantraCounts }) =>
        Object.entries(mantraCounts).map(([mantraId, count]) => createDelta(mantraId, count, date)),
      ),
    );
  }

  async function repeatPress(repeatCount: number, sendPress: () => unknown, fixedAmount?: number) {
    for (let index = 0; index <= repeatCount; index++) {
      if (!getActiveSession()) startJapa(app, "mantra");
      await jest.advanceTimersByTimeAsync(200);
      const { id, mantraId, total } = getActiveSession()!;
      sendPress();
      const delta = createDelta(mantraId, fixedAmount ?? PRESS_STEPS[mantraId]);
      undoDeltas.set(`${id} ${total + delta.amount}`, delta);
      recordDeltas(delta);
      pressCount += 1;
    }
  }

  function sendAutoBeat() {
    app.inputs.pacing.start({ mode: "auto", intervalMs: 500, targetTotal: 0 });
    jest.advanceTimersByTime(500);
  }

  function sendLoopFinish() {
    app.inputs.pacing.start({ mode: "loop", uri: "clip", targetTotal: 0 });
    app.device.audio.endPlayback("finished");
  }

  /** Each action takes a small integer that varies it. */
  const actions: Record<ActionName, (variant: number) => unknown> = {
    tap: (variant) => repeatPress(variant, () => app.counting.addPress("tap")),
    pressKey: (variant) => repeatPress(variant, app.inputs.reportKey),
    pressEarbud: (variant) => repeatPress(variant, () => app.device.mediaSession.pressButton()),
    pressVolume: (variant) => repeatPress(variant, () => app.device.volume.pressKey(1)),
    runAutoPace: (variant) => repeatPress(variant, sendAutoBeat),
    runVoiceLoop: (variant) => repeatPress(variant, sendLoopFinish, 1),
    tapWidget() {
      countWidgetTap(app);
      recordDeltas(createDelta("mantra", 1));
      pressCount += 1;
    },
    undoPress() {
      const session = getActiveSession();
      app.counting.undoPress();
      if (!session?.canUndo) return;
      const { key, amount } = undoDeltas.get(`${session.id} ${session.total}`)!;
      recordDeltas({ key, amount: -amount });
    },
    switchMantra: (variant) => startJapa(app, variant % 2 === 0 ? "mantra" : "other"),
    endSession: () => app.routineRunner.leaveRun(),
    startRoutine: () =>
      tryWrite(() => app.routineRunner.enterRun(app.routineRunner.createRun("routine"))),
    addPastPractice(variant) {
      const day = shiftDay(toDayKey(Date.now()), -variant);
      if (tryWrite(() => app.counting.addPastPractice({ mantraId: "other", day, amount: 108 })))
        recordDeltas(createDelta("other", 108, day));
    },
    deleteSession(variant) {
      const session = listSessions(app).at(-variant);
      if (!session || !tryWrite(() => correctSession(app, session, 0))) return;
      recordDeltas(
        ...Object.entries(session.dayCounts).map(([day, count]) =>
          createDelta(session.mantraId, -count, day),
        ),
      );
    },
    restoreOwnBackup: () =>
      Promise.allSettled([
        restoreBackup(app, { backup: createBackup(app), recordingPaths: new Map() }),
      ]),
    skipToMidnight: () => jest.setSystemTime(new Date().setHours(23, 59, 59)),
    changeTimeZone: (variant) => setTimeZone(TIME_ZONES[variant % TIME_ZONES.length]),
    failWritesAfter: (variant) => (app.device.disk.remainingWrites = variant),
    freeDisk: () => (app.device.disk.remainingWrites = Infinity),
    killApp() {
      assertCounts();
      jest.clearAllTimers();
      app = relaunchApp(app);
      const actualCounts = readActualCounts();
      // Only changes that the app reported as unsaved may be missing.
      const difference = addDeltas(
        { ...actualCounts },
        Object.entries(savedCounts).map(([key, count]) => ({ key, amount: -count })),
      );
      for (const [key, amount] of Object.entries(difference)) {
        const unsavedAmounts = unsavedDeltas
          .filter((delta) => delta.key === key)
          .map((delta) => delta.amount);
        expect(amount).toBeLessThanOrEqual(sumValues(unsavedAmounts.filter((value) => value > 0)));
        expect(amount).toBeGreaterThanOrEqual(
          sumValues(unsavedAmounts.filter((value) => value < 0)),
        );
      }
      savedCounts = actualCounts;
      unsavedDeltas = [];
    },
  };

  function assertCounts() {
    expect(readActualCounts()).toEqual(addDeltas({ ...savedCounts }, unsavedDeltas));
  }

  async function runActions(steps: SimulationStep[]) {
    for (const [name, variant] of steps) {
      await actions[name](variant);
      recordDeltas();
    }
  }

  return { runActions, assertCounts, getPressCount: () => pressCount };
}

const ACTION_NAMES = [
  "tap",
  "pressKey",
  "pressEarbud",
  "pressVolume",
  "runAutoPace",
  "runVoiceLoop",
  "tapWidget",
  "undoPress",
  "switchMantra",
  "endSession",
  "startRoutine",
  "addPastPractice",
  "deleteSession",
  "restoreOwnBackup",
  "skipToMidnight",
  "changeTimeZone",
  "failWritesAfter",
  "freeDisk",
  "killApp",
] as const;

type ActionName = (typeof ACTION_NAMES)[number];
type SimulationStep = [ActionName, number];

export const stepArbitrary: fc.Arbitrary<SimulationStep> = fc.tuple(
  fc.constantFrom(...ACTION_NAMES),
  fc.nat(30),
);
