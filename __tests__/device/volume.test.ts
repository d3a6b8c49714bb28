import { VolumeManager } from "react-native-volume-manager";

import { volume } from "@/device/native/volume";
import { getSessionTotal } from "@/test-utils/app";
import { launchWithAdapters, PLATFORMS } from "@/test-utils/native-inputs";

jest.mock("react-native-volume-manager", () => ({ VolumeManager: {} }));

type VolumeListener = (event: { volume: number; type?: string }) => void;

/** Models VolumeManagerModule.java and VolumeManager.m: stepped levels, truncation and late echoes. */
function installVolumeModel(platform: string, initialLevel: number) {
  const stepCount = platform === "android" ? 15 : 16;
  const listeners = new Set<VolumeListener>();
  let step = Math.round(initialLevel * stepCount);
  const getLevel = () => Math.fround(step / stepCount);
  const emitEvent: VolumeListener = (event) => listeners.forEach((listener) => listener(event));

  function setStep(nextStep: number) {
    if (nextStep === step || nextStep < 0 || nextStep > stepCount) return;
    step = nextStep;
    const event = { volume: getLevel(), type: platform === "android" ? "music" : undefined };
    setTimeout(() => emitEvent(event), 10);
  }

  Object.assign(VolumeManager, {
    getVolume: async () => ({ volume: getLevel() }),
    setVolume: async (level: number) => setStep(Math.floor(level * stepCount)),
    showNativeVolumeUI: async () => {},
    setActive: async () => {},
    addVolumeListener(listener: VolumeListener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  });
  return {
    getLevel,
    setStep,
    emitEvent,
    moveLevel: (direction: number) => setStep(step + direction),
  };
}

beforeEach(() => jest.useFakeTimers());

describe.each(PLATFORMS)("on %s", (platform) => {
  async function launchAtLevel(level: number) {
    const model = installVolumeModel(platform, level);
    const app = await launchWithAdapters(platform, { volume });
    app.database.commit({ settings: { volumeKeys: true } });
    await jest.advanceTimersByTimeAsync(1000);

    async function pressKey(direction: number) {
      model.moveLevel(direction);
      await jest.advanceTimersByTimeAsync(40);
      // Without the patch, Android steps on key-up too.
      if (platform === "android") model.moveLevel(direction);
      await jest.advanceTimersByTimeAsync(160);
    }
    return { app, model, pressKey };
  }

  test.each([
    [1, 1],
    [0, -1],
    [0.47, 1],
  ])("108 presses from level %d in direction %d count 108", async (level, direction) => {
    const { app, pressKey } = await launchAtLevel(level);
    for (let index = 0; index < 108; index++) await pressKey(direction);
    expect(getSessionTotal(app)).toBe(108);
  });

  test.each([0, 0.47, 1])("level %d is restored when counting ends", async (level) => {
    const expectedLevel = installVolumeModel(platform, level).getLevel();
    const { app, model, pressKey } = await launchAtLevel(level);
    await pressKey(1);
    app.counting.endSession();
    await jest.advanceTimersByTimeAsync(100);
    expect(model.getLevel()).toBe(expectedLevel);
  });

  test("keys do not count in the background", async () => {
    const { app, pressKey } = await launchAtLevel(0.5);
    app.fakeDevice.system.setForeground(false);
    await pressKey(1);
    expect(getSessionTotal(app)).toBe(0);
  });

  test("the level of another output is not a press", async () => {
    const { app, model } = await launchAtLevel(0.5);
    model.setStep(2);
    await jest.advanceTimersByTimeAsync(1000);
    expect(getSessionTotal(app)).toBe(0);
  });

  test("a level change beside a disconnect is not a press", async () => {
    const { app, pressKey } = await launchAtLevel(0.5);
    await pressKey(1);
    app.fakeDevice.mediaSession.emit({ type: "outputDisconnected" });
    expect(getSessionTotal(app)).toBe(0);
  });

  test("the ringer's level is not a press", async () => {
    const { app, model } = await launchAtLevel(0.5);
    model.emitEvent({ volume: 0.6, type: "ring" });
    expect(getSessionTotal(app)).toBe(0);
  });

  test("a phone that the user muted rings no bell", async () => {
    const { app, pressKey } = await launchAtLevel(0);
    for (let index = 0; index < 108; index++) await pressKey(1);
    expect(app.fakeDevice.mediaSession.playedTracks).toEqual([]);
  });

  test("volume keys start switched on only on Android", async () => {
    const { database } = await launchWithAdapters(platform, {});
    expect(database.store.getState().settings.volumeKeys).toBe(platform === "android");
  });
});
