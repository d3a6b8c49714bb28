import {
  createAudioPlayer,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioSource,
  type AudioStatus,
  type InterruptionMode,
} from "expo-audio";
import { Platform } from "react-native";

import type { Audio, ClipOptions, ClipPlayer, PlaybackOutcome } from "../audio";
import { SOUND_ASSETS } from "./sounds";

/** Players report brief stops around a restart and before a finish. This close to an end, a stop is not a pause. */
const END_TOLERANCE_SECONDS = 0.05;

function setPlaybackMode(interruptionMode: InterruptionMode): Promise<void> {
  return setAudioModeAsync({
    interruptionMode,
    allowsRecording: false,
    playsInSilentMode: true,
    shouldPlayInBackground: true,
  });
}

/** Lets other apps play again, in a session that stays active so that iOS reports volume keys. */
export async function restoreMixingMode(): Promise<void> {
  await setPlaybackMode("mixWithOthers");
  await setIsAudioActiveAsync(true);
}

function getOutcome(status: AudioStatus, hasStarted: boolean): PlaybackOutcome | null {
  if (status.error) return "failed";
  if (status.didJustFinish) return "finished";
  const isStopped = hasStarted && !status.playing && !status.isBuffering;
  return isStopped && status.duration - status.currentTime > END_TOLERANCE_SECONDS
    ? "interrupted"
    : null;
}

function openPlayer(
  source: AudioSource,
  interruptionMode: InterruptionMode,
  onEnd: ClipOptions["onEnd"],
): ClipPlayer {
  // Otherwise iOS deactivates the shared audio session after each playback.
  const player = createAudioPlayer(source, { keepAudioSessionActive: true });
  let state: "new" | "requested" | "playing" | "ended" | "released" = "new";

  const subscription = player.addListener("playbackStatusUpdate", (status) => {
    if (state !== "requested" && state !== "playing") return;
    const outcome = getOutcome(status, state === "playing");
    if (outcome) {
      state = "ended";
      onEnd(outcome);
    } else if (status.playing && status.currentTime > END_TOLERANCE_SECONDS) {
      state = "playing";
    }
  });

  return {
    async play() {
      await (state === "new" ? setPlaybackMode(interruptionMode) : player.seekTo(0));
      if (state === "released") return;
      state = "requested";
      player.play();
    },
    release() {
      state = "released";
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
    },
  };
}

export const audio: Audio = {
  playCue(cue) {
    const player = openPlayer(SOUND_ASSETS[cue], "mixWithOthers", () => player.release());
    return player.play();
  },
  openClip({ uri, sharesMediaSession, onEnd }) {
    // iOS gives no lock screen controls to a mixing session. On Android, any other mode would
    // take the audio focus from the app's own media session.
    const isExclusive = sharesMediaSession && Platform.OS === "ios";
    return openPlayer({ uri }, isExclusive ? "doNotMix" : "mixWithOthers", onEnd);
  },
  requestMicrophonePermission: async () => (await requestRecordingPermissionsAsync()).granted,
  setRecordingMode: (isRecording) =>
    isRecording
      ? setAudioModeAsync({
          allowsRecording: true,
          playsInSilentMode: true,
          interruptionMode: "doNotMix",
        })
      : restoreMixingMode(),
};
