import { DeviceEventEmitter, NativeModules, Platform } from "react-native";

import { startJapa } from "@/services/mantras";
import { addPresses, getSessionTotal } from "@/test-utils/app";
import { launchWithAdapters, PLATFORMS } from "@/test-utils/native-inputs";

// The library's JavaScript is real. Its native module is modelled on MusicService.kt and TrackPlayer.swift.

const emitEvent = (name: string, payload?: object) => DeviceEventEmitter.emit(name, payload);
const createPlayerState = () => ({
  queue: [] as { title: string }[],
  index: 0,
  isPlaying: false,
  hasWakeLock: false,
});
let player = createPlayerState();

function setPlaying(playWhenReady: boolean) {
  player.isPlaying = playWhenReady;
  emitEvent("playback-play-when-ready-changed", { playWhenReady });
}

const nativeModule = {
  getConstants: () => ({}),
  addListener: () => {},
  removeListeners: () => {},
  setupPlayer: jest.fn(async () => {}),
  updateOptions: async () => {},
  setRepeatMode: async () => {},
  add: async (tracks: { title: string }[]) => player.queue.push(...tracks),
  updateMetadataForTrack: async (index: number, metadata: object) =>
    Object.assign(player.queue[index], metadata),
  play: async () => setPlaying(true),
  getPlayWhenReady: async () => player.isPlaying,
  async skip(index: number) {
    player.index = index;
    // iOS does this when it skips while buffering.
    setPlaying(false);
  },
  async reset() {
    player.queue = [];
    setPlaying(false);
  },
  acquireWakeLock: async () => (player.hasWakeLock = true),
  abandonWakeLock: async () => (player.hasWakeLock = false),
};

const EVENT_SEQUENCES = {
  android: {
    press: () => emitEvent("remote-play-pause"),
    beginCall: () => emitEvent("remote-duck", { paused: true, permanent: false }),
    endCall: () => emitEvent("remote-duck", { paused: false, permanent: false }),
  },
  ios: {
    press: () => emitEvent(player.isPlaying ? "remote-pause" : "remote-play"),
    beginCall() {
      emitEvent("remote-duck", { paused: true });
      setPlaying(false);
    },
    endCall: () => emitEvent("remote-duck", { paused: true, permanent: true }),
  },
};

function launchOn(platform: (typeof PLATFORMS)[number]) {
  NativeModules.TrackPlayer = nativeModule;
  // The library reads the platform once, on import, to decide whether wake locks exist.
  jest.replaceProperty(Platform, "OS", "android");
  const { createMediaSession } = jest.requireActual("@/device/native/media-session");
  return launchWithAdapters(platform, { mediaSession: createMediaSession() });
}

async function replayEvents(intervalMs: number, ...events: (() => void)[]) {
  for (const sendEvent of events) {
    sendEvent();
    await jest.advanceTimersByTimeAsync(intervalMs);
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  DeviceEventEmitter.removeAllListeners();
  player = createPlayerState();
});

describe.each(PLATFORMS)("on %s", (platform) => {
  const { press, beginCall, endCall } = EVENT_SEQUENCES[platform];
  const sendPause = () => emitEvent("remote-pause");
  const disconnect = () => setPlaying(false);

  test("presses 200 ms apart all count", async () => {
    const app = await launchOn(platform);
    await replayEvents(200, press, press, () => emitEvent("remote-next"), press, press);
    expect(getSessionTotal(app)).toBe(5);
  });

  test("one press that arrives as two events counts once", async () => {
    const app = await launchOn(platform);
    await replayEvents(20, press, sendPause);
    expect(getSessionTotal(app)).toBe(1);
  });

  test("the repeats of a held key count once", async () => {
    const app = await launchOn(platform);
    await replayEvents(50, ...Array(20).fill(press));
    expect(getSessionTotal(app)).toBe(1);
  });

  test("one press adds one step after the counter was reopened five times", async () => {
    const app = await launchOn(platform);
    for (let index = 0; index < 5; index++) {
      await replayEvents(10, app.counting.endSession, () => startJapa(app, app.mantraId));
    }
    press();
    expect(getSessionTotal(app)).toBe(1);
    expect(DeviceEventEmitter.listenerCount("remote-pause")).toBe(1);
  });

  test("the session keeps playing after a pause press", async () => {
    await launchOn(platform);
    await replayEvents(200, sendPause);
    expect(player.isPlaying).toBe(true);
  });

  test("the lock screen shows the count and never the mantra", async () => {
    await launchOn(platform);
    await replayEvents(200, press, press);
    expect(player.queue[player.index]).toMatchObject({
      title: "2 counted · 0 malas",
      artist: "Smarani",
    });
    expect(JSON.stringify(player.queue)).not.toContain("Gayatri");
  });

  test("a call adds nothing, even with a headset that sends pause and play", async () => {
    const app = await launchOn(platform);
    await replayEvents(200, sendPause, beginCall, sendPause, endCall, () =>
      emitEvent("remote-play"),
    );
    expect(getSessionTotal(app)).toBe(0);
  });

  test("buttons count again after a call", async () => {
    const app = await launchOn(platform);
    await replayEvents(2000, beginCall, endCall, press);
    expect([getSessionTotal(app), player.isPlaying]).toEqual([1, true]);
  });

  test.each([
    ["before", [sendPause, disconnect]],
    ["after", [disconnect, sendPause]],
  ])("a pause just %s a disconnect is not a press", async (_order, events) => {
    const app = await launchOn(platform);
    await replayEvents(100, ...events);
    expect(getSessionTotal(app)).toBe(0);
  });

  test("presses on either side of a disconnect count", async () => {
    const app = await launchOn(platform);
    await replayEvents(2000, press, disconnect, press);
    expect([getSessionTotal(app), player.isPlaying]).toEqual([2, true]);
  });

  test("the bell plays through the queue and then returns to silence", async () => {
    addPresses(await launchOn(platform), 108);
    await jest.advanceTimersByTimeAsync(100);
    expect(player).toMatchObject({ index: 2, isPlaying: true });
    await jest.advanceTimersByTimeAsync(3000);
    expect(player).toMatchObject({ index: 0, isPlaying: true });
  });

  test("the bell does not pause auto pace", async () => {
    const app = await launchOn(platform);
    app.inputs.pacing.start({ mode: "auto", intervalMs: 500, targetTotal: 216 });
    await jest.advanceTimersByTimeAsync(108_000);
    expect(getSessionTotal(app)).toBe(216);
  });

  test("with media buttons off, the player holds no audio", async () => {
    const app = await launchOn(platform);
    await replayEvents(100, () => app.database.commit({ settings: { mediaButtons: false } }));
    expect(player).toMatchObject({ queue: [], isPlaying: false });
  });

  test("a failed start is reported, and can be retried", async () => {
    nativeModule.setupPlayer.mockRejectedValueOnce(new Error("setupPlayer failed"));
    const { media } = (await launchOn(platform)).inputs;
    expect(media.store.getState().status).toBe("failed");
    await replayEvents(100, media.reconnect);
    expect(media.store.getState().status).toBe("ready");
  });
});

test("Android holds the wake lock until counting ends", async () => {
  const app = await launchOn("android");
  expect(player.hasWakeLock).toBe(true);
  await replayEvents(100, app.counting.endSession);
  expect(player).toMatchObject({ hasWakeLock: false, queue: [] });
});

test("Android takes the buttons back from another app on return to the foreground", async () => {
  const app = await launchOn("android");
  app.fakeDevice.system.setForeground(false);
  emitEvent("remote-duck", { paused: true, permanent: true });
  await replayEvents(
    1000,
    () => app.fakeDevice.system.setForeground(true),
    EVENT_SEQUENCES.android.press,
  );
  expect(getSessionTotal(app)).toBe(1);
});
