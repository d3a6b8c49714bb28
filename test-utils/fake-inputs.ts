import { createSimulatedVolume } from "@/dev/stand-ins/volume";
import type { ClipOptions, PlaybackOutcome } from "@/device/audio";
import type { MediaButton, MediaEvent } from "@/device/inputs";

function createFakeMediaSession() {
  const listeners: ((event: MediaEvent) => void)[] = [];
  const session = {
    isRunning: false,
    failsToStart: false,
    caption: "",
    playedTracks: [] as string[],
    async start() {
      if (session.failsToStart) throw new Error("failsToStart is true");
      session.isRunning = true;
    },
    stop: async () => void (session.isRunning = false),
    resume: async () => {},
    playTrack: async (track: string) => void session.playedTracks.push(track),
    setCaption: async (caption: string) => void (session.caption = caption),
    subscribe: (listener: (event: MediaEvent) => void) => void listeners.push(listener),
    emit: (event: MediaEvent) => listeners.forEach((listener) => listener(event)),
    pressButton: (button: MediaButton = "toggle") => session.emit({ type: "button", button }),
  };
  return session;
}

function createFakeAudio() {
  let openClip: ClipOptions | null = null;
  const audio = {
    playedCues: [] as string[],
    hasOpenClip: () => openClip !== null,
    endPlayback: (outcome: PlaybackOutcome) => openClip?.onEnd(outcome),
    playCue: async (cue: string) => void audio.playedCues.push(cue),
    openClip(options: ClipOptions) {
      openClip = options;
      return { play: async () => {}, release: () => void (openClip = null) };
    },
    requestMicrophonePermission: async () => true,
    setRecordingMode: async () => {},
  };
  return audio;
}

export function createFakeInputDevices() {
  const patterns: string[] = [];
  const display = {
    isKeptAwake: false,
    setKeepAwake: (isAwake: boolean) => void (display.isKeptAwake = isAwake),
  };
  return {
    mediaSession: createFakeMediaSession(),
    volume: createSimulatedVolume(),
    audio: createFakeAudio(),
    haptics: { patterns, play: (pattern: string) => void patterns.push(pattern) },
    display,
  };
}
