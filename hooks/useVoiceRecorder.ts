import { RecordingPresets, useAudioRecorder, type RecordingOptions } from "expo-audio";
import { useEffect, useEffectEvent, useState } from "react";

import { MAX_RECORDING_SECONDS } from "@/constants/limits";

import { useServices } from "./useServices";

const POLL_INTERVAL_MS = 100;
/** A shorter take is an accident, and looping it would count several times a second. */
const MIN_DURATION_MS = 500;
const SILENCE_DECIBELS = -60;

const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

export type RecorderProblem = "denied" | "interrupted" | "tooShort" | "failed";

type RecorderState =
  | { phase: "idle"; problem?: RecorderProblem }
  | { phase: "busy" }
  | { phase: "recording"; elapsedMs: number; level: number }
  | { phase: "recorded"; elapsedMs: number; fileName: string };

interface VoiceRecorder {
  state: RecorderState;
  startRecording(): Promise<void>;
  stopRecording(): Promise<void>;
}

/** Records takes as drafts. It never touches the recording that a mantra already has. */
export function useVoiceRecorder(): VoiceRecorder {
  const { device, recordings, notices } = useServices();
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [state, setState] = useState<RecorderState>({ phase: "idle" });

  async function runTransition(transition: () => Promise<RecorderState>): Promise<void> {
    setState({ phase: "busy" });
    setState(await transition().catch((): RecorderState => ({ phase: "idle", problem: "failed" })));
  }

  async function beginTake(): Promise<RecorderState> {
    if (!(await device.audio.requestMicrophonePermission()))
      return { phase: "idle", problem: "denied" };
    await device.audio.setRecordingMode(true);
    await recorder.prepareToRecordAsync();
    recorder.record();
    return { phase: "recording", elapsedMs: 0, level: 0 };
  }

  async function finishTake(wasInterrupted: boolean): Promise<RecorderState> {
    const elapsedMs = recorder.getStatus().durationMillis;
    await recorder.stop();
    await device.audio.setRecordingMode(false);
    if (recorder.uri === null) throw new Error("recorder.uri is null after stop()");
    // A rejected take becomes a draft too, so that it is deleted with the others.
    const fileName = await recordings.addDraft(recorder.uri);
    if (wasInterrupted) return { phase: "idle", problem: "interrupted" };
    if (elapsedMs < MIN_DURATION_MS) return { phase: "idle", problem: "tooShort" };
    return { phase: "recorded", elapsedMs, fileName };
  }

  const pollRecorder = useEffectEvent(() => {
    if (state.phase !== "recording") return;
    const { isRecording, durationMillis, metering = SILENCE_DECIBELS } = recorder.getStatus();
    if (!isRecording || durationMillis + POLL_INTERVAL_MS >= MAX_RECORDING_SECONDS * 1000) {
      void runTransition(() => finishTake(!isRecording));
    } else {
      setState({
        phase: "recording",
        elapsedMs: durationMillis,
        level: Math.max(0, 1 - metering / SILENCE_DECIBELS),
      });
    }
  });

  useEffect(() => {
    const timer = setInterval(() => pollRecorder(), POLL_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      device.audio.setRecordingMode(false).catch(notices.reportError);
    };
  }, [device, notices]);

  return {
    state,
    startRecording: () => runTransition(beginTake),
    stopRecording: () => runTransition(() => finishTake(false)),
  };
}
