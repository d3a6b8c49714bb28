import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer,
  type AudioStatus,
} from "expo-audio";

import { audio } from "@/device/native/audio";
import { getSessionTotal } from "@/test-utils/app";
import { launchWithAdapters, PLATFORMS } from "@/test-utils/native-inputs";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

type Status = Partial<AudioStatus>;

const STARTED: Status[] = [{ isBuffering: true }, {}, { playing: true, currentTime: 0.5 }];

/** One playback's statuses, as BaseAudioPlayer.kt and AudioPlayer.swift send them. */
const PLAYBACKS: Record<string, Status[]> = {
  android: [...STARTED, { currentTime: 3, didJustFinish: true }, { currentTime: 0 }],
  ios: [
    ...STARTED,
    { currentTime: 3 },
    { currentTime: 3, didJustFinish: true },
    { currentTime: 0 },
  ],
};

beforeEach(() => jest.useFakeTimers());

describe.each(PLATFORMS)("the voice loop on %s", (platform) => {
  async function replayStatuses(statuses: Status[]) {
    const player = {
      addListener: jest.fn((_name: string, _listener: (status: Status) => void) => ({
        remove: jest.fn(),
      })),
      play: jest.fn(),
      pause: jest.fn(),
      seekTo: jest.fn(),
      remove: jest.fn(),
      release: jest.fn(),
    };
    jest.mocked(createAudioPlayer).mockReturnValue(player as unknown as AudioPlayer);
    const app = await launchWithAdapters(platform, { audio });
    app.inputs.pacing.start({ mode: "loop", uri: "clip.m4a", targetTotal: 3 });

    for (const status of statuses) {
      await jest.advanceTimersByTimeAsync(10);
      player.addListener.mock.calls[0][1]({
        playing: false,
        duration: 3,
        currentTime: 0,
        ...status,
      });
    }
    return { app, player };
  }

  const fourPlaybacks = Array(4).fill(PLAYBACKS[platform]).flat();

  test("counts each playback once, up to the target", async () => {
    const { app, player } = await replayStatuses(fourPlaybacks);
    expect(getSessionTotal(app)).toBe(3);
    expect(player.play).toHaveBeenCalledTimes(3);
  });

  test("releases the player, which gives the buttons back", async () => {
    const { player } = await replayStatuses(fourPlaybacks);
    expect(player.release).toHaveBeenCalledTimes(1);
  });

  test("is suspended without a count when the system pauses it", async () => {
    const { app } = await replayStatuses([...STARTED, { currentTime: 1 }]);
    expect([getSessionTotal(app), app.inputs.pacing.store.getState().isSuspended]).toEqual([
      0,
      true,
    ]);
  });

  test("plays in the background", async () => {
    await replayStatuses(STARTED);
    expect(setAudioModeAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ shouldPlayInBackground: true }),
    );
  });
});
