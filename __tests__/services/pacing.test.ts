import { createPaceFormSchema, getPaceTarget } from "@/services/inputs";
import { addPresses, getNotice, getSessionTotal, launchCounter } from "@/test-utils/app";

const AUTO = { mode: "auto", intervalMs: 2000, targetTotal: 108 } as const;
const LOOP = { mode: "loop", uri: "clip", targetTotal: 3 } as const;

describe("auto pace", () => {
  async function startAuto(elapsedMs: number) {
    const app = launchCounter();
    app.inputs.pacing.start(AUTO);
    app.device.system.setForeground(false);
    await jest.advanceTimersByTimeAsync(elapsedMs);
    return app;
  }

  test("108 beats at 2 s end at 216 s with the bell", async () => {
    const app = await startAuto(215_999);
    expect(getSessionTotal(app)).toBe(107);
    await jest.advanceTimersByTimeAsync(1);
    expect(app.device.mediaSession.playedTracks).toEqual(["mala"]);
  });

  test("stops at its target", async () => {
    expect(getSessionTotal(await startAuto(300_000))).toBe(108);
  });

  test("late timers do not add up", async () => {
    const setExactTimeout = setTimeout;
    const spy = jest
      .spyOn(globalThis, "setTimeout")
      .mockImplementation((callback, delayMs = 0) => setExactTimeout(callback, delayMs + 40));
    const app = await startAuto(216_040);
    spy.mockRestore();
    expect(getSessionTotal(app)).toBe(108);
  });

  test("beats missed in a suspension are not made up", async () => {
    const app = await startAuto(2000);
    app.device.clock.getMonotonicTime = () => performance.now() + 60_000;
    await jest.advanceTimersByTimeAsync(4000);
    expect(getSessionTotal(app)).toBe(3);
  });

  test("adds nothing while paused", async () => {
    const app = await startAuto(2000);
    app.counting.setPaused(true);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(getSessionTotal(app)).toBe(1);
  });

  test.each(["interruptionBegan", "outputDisconnected"] as const)(
    "stays paused after %s",
    async (type) => {
      const app = await startAuto(2000);
      app.device.mediaSession.emit({ type });
      app.device.mediaSession.emit({ type: "interruptionEnded" });
      await jest.advanceTimersByTimeAsync(10_000);
      expect(getSessionTotal(app)).toBe(1);
    },
  );

  test("with media buttons off, holds the media session until its bell has rung", async () => {
    const app = launchCounter();
    app.database.commit({ settings: { mediaButtons: false } });
    app.inputs.pacing.start({ ...AUTO, targetTotal: 1 });
    await jest.advanceTimersByTimeAsync(4000);
    expect(app.device.mediaSession.isRunning).toBe(true);
    await jest.advanceTimersByTimeAsync(1000);
    expect(app.device.mediaSession.isRunning).toBe(false);
  });
});

describe("the voice loop", () => {
  function startLoop() {
    const app = launchCounter({ pressStep: 108 });
    app.inputs.pacing.start(LOOP);
    return app;
  }

  test("adds one count a playback, whatever the press step", () => {
    const app = startLoop();
    app.device.audio.endPlayback("finished");
    expect(getSessionTotal(app)).toBe(1);
  });

  test("adds nothing for an interrupted playback", () => {
    const app = startLoop();
    app.device.audio.endPlayback("interrupted");
    expect(getSessionTotal(app)).toBe(0);
  });

  test("releases its player at the target", () => {
    const { device } = startLoop();
    for (let index = 0; index < 3; index++) device.audio.endPlayback("finished");
    expect(device.audio.hasOpenClip()).toBe(false);
  });

  test("falls silent when earbuds disconnect", () => {
    const { device } = startLoop();
    device.mediaSession.emit({ type: "outputDisconnected" });
    expect(device.audio.hasOpenClip()).toBe(false);
  });

  test("is replaced by auto pace", () => {
    const app = startLoop();
    app.inputs.pacing.start(AUTO);
    expect(app.device.audio.hasOpenClip()).toBe(false);
  });

  test("reports a clip that cannot be played", () => {
    const app = startLoop();
    app.device.audio.endPlayback("failed");
    expect(getNotice(app)).toBe("This recording could not be played");
  });
});

test.each([
  [1, "malas", 108],
  [3, "malas", 324],
  [10, "repetitions", 51],
] as const)("from bead 41, %d %s ends at %d", (quantity, unit, expected) => {
  const app = launchCounter();
  addPresses(app, 41);
  expect(getPaceTarget(app.counting.store.getState().activeSession!, 108, { quantity, unit })).toBe(
    expected,
  );
});

test.each([
  ["2.5", 2500],
  ["2,5", 2500],
  [".5", 500],
  ["१०", 10_000],
  ["0.4", undefined],
  ["11", undefined],
  ["1e0", undefined],
])("the interval %j is %s ms", (interval, expected) => {
  expect(
    createPaceFormSchema("intl").safeParse({ interval, quantity: "1", unit: "malas" }).data
      ?.interval,
  ).toBe(expected);
});
