import { Platform } from "react-native";
import TrackPlayer, {
  AppKilledPlaybackBehavior,
  Capability,
  Event,
  IOSCategory,
  RepeatMode,
  State,
} from "react-native-track-player";

import type { MediaEvent, MediaSession } from "../inputs";
import { restoreMixingMode } from "./audio";
import { SOUND_ASSETS } from "./sounds";

const APP_NAME = "Smarani";
const QUEUE = ["silence", "tick", "mala", "step"] as const;

const BUTTON_EVENTS = [
  [Event.RemotePlayPause, "toggle"],
  [Event.RemotePlay, "play"],
  [Event.RemotePause, "pause"],
  [Event.RemoteNext, "next"],
] as const;

/** Android runs JavaScript timers with the screen off only while this task's promise is pending. */
export function registerPlaybackService(): void {
  TrackPlayer.registerPlaybackService(() => () => new Promise<void>(() => {}));
}

export function createMediaSession(): MediaSession {
  let isSetUp = false;
  let isStarted = false;
  let metadata = { title: APP_NAME, artist: APP_NAME };
  let trackIndex = 0;
  /** Settles when the track change in progress has restarted playback. */
  let trackChange: Promise<unknown> = Promise.resolve();

  async function changeTrack(index: number): Promise<void> {
    trackIndex = index;
    await TrackPlayer.updateMetadataForTrack(index, metadata);
    await TrackPlayer.skip(index, 0);
    await TrackPlayer.play();
  }

  /** iOS pauses briefly in a skip that interrupts buffering, so a pause is confirmed first. */
  async function isPausedBySystem(): Promise<boolean> {
    await Promise.allSettled([trackChange]);
    const isPlaying = await TrackPlayer.getPlayWhenReady();
    return isStarted && !isPlaying;
  }

  function subscribe(listener: (event: MediaEvent) => void): void {
    for (const [event, button] of BUTTON_EVENTS) {
      TrackPlayer.addEventListener(event, () => listener({ type: "button", button }));
    }
    TrackPlayer.addEventListener(Event.RemoteDuck, ({ paused, permanent }) => {
      // iOS sends `permanent` when an interruption has ended without a hint to resume.
      const hasEnded = !paused || (Platform.OS === "ios" && permanent);
      listener({ type: hasEnded ? "interruptionEnded" : "interruptionBegan" });
    });
    TrackPlayer.addEventListener(Event.PlaybackState, ({ state }) => {
      // Only iOS refuses to play during an interruption.
      if (Platform.OS === "ios" && state === State.Playing) listener({ type: "interruptionEnded" });
    });
    TrackPlayer.addEventListener(Event.PlaybackPlayWhenReadyChanged, async ({ playWhenReady }) => {
      if (!playWhenReady && (await isPausedBySystem())) listener({ type: "outputDisconnected" });
    });
    TrackPlayer.addEventListener(Event.PlaybackError, () => listener({ type: "failed" }));
  }

  return {
    subscribe,
    async start() {
      if (!isSetUp) {
        // With `autoHandleInterruptions`, Android emits no RemoteDuck.
        await TrackPlayer.setupPlayer({
          autoHandleInterruptions: false,
          iosCategory: IOSCategory.Playback,
        });
        isSetUp = true;
      }
      await TrackPlayer.updateOptions({
        capabilities: [Capability.Play, Capability.Pause, Capability.SkipToNext],
        android: {
          appKilledPlaybackBehavior: AppKilledPlaybackBehavior.StopPlaybackAndRemoveNotification,
        },
      });
      trackIndex = 0;
      // @ts-expect-error `add` resolves asset ids, but its intersection type narrows `url` to string.
      await TrackPlayer.add(QUEUE.map((track) => ({ url: SOUND_ASSETS[track], title: APP_NAME })));
      await TrackPlayer.setRepeatMode(RepeatMode.Track);
      await TrackPlayer.play();
      await TrackPlayer.acquireWakeLock();
      isStarted = true;
    },
    async stop() {
      isStarted = false;
      if (!isSetUp) return;
      await TrackPlayer.reset().finally(TrackPlayer.abandonWakeLock);
      await restoreMixingMode();
    },
    resume: () => TrackPlayer.play(),
    async playTrack(track) {
      trackChange = changeTrack(QUEUE.indexOf(track));
      await trackChange;
    },
    async setCaption(caption) {
      metadata = { title: caption, artist: APP_NAME };
      await TrackPlayer.updateMetadataForTrack(trackIndex, metadata);
    },
  };
}
