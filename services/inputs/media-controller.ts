import pLimit from "p-limit";
import { createStore, type StoreApi } from "zustand/vanilla";

import { CUE_DURATIONS_MS, type Cue } from "@/constants/sounds";
import type { MediaButton, MediaEvent } from "@/device/inputs";
import type { Core } from "@/services/core";

/** Headsets send "play" by themselves within this time after a call. */
const AUTO_RESUME_WINDOW_MS = 1000;

export type MediaStatus = "off" | "starting" | "ready" | "interrupted" | "failed";

interface MediaListeners {
  onButton(button: MediaButton): void;
  onDisruption(): void;
}

/** Owns the lifecycle of the media session and routes cues through it while it runs. */
export interface MediaController {
  store: StoreApi<{ status: MediaStatus }>;
  setRequired(isRequired: boolean): void;
  /** Starts again after a failure, or after another app took the audio. */
  reconnect(): void;
  setCaption(caption: string): void;
  playCue(cue: Cue): void;
}

export function createMediaController(
  { device, notices }: Core,
  listeners: MediaListeners,
): MediaController {
  const { mediaSession, clock } = device;
  const store = createStore<{ status: MediaStatus }>(() => ({ status: "off" }));
  const runSerially = pLimit(1);
  let isRequired = false;
  let caption = "";
  let interruptionEndTime = -Infinity;
  let activeCue: { cue: Cue; timer: ReturnType<typeof setTimeout> } | null = null;

  const getStatus = (): MediaStatus => store.getState().status;
  const setStatus = (status: MediaStatus): void => store.setState({ status });

  function reportFailure(): void {
    if (getStatus() !== "off") setStatus("failed");
  }

  function enqueueCommand(command: () => Promise<void>): void {
    runSerially(command).catch(reportFailure);
  }

  function startSession(): void {
    setStatus("starting");
    enqueueCommand(async () => {
      await mediaSession.start();
      if (getStatus() === "starting") setStatus("ready");
      await mediaSession.setCaption(caption);
    });
  }

  function syncSession(): void {
    if (isRequired && getStatus() === "off") startSession();
    // The bell that ends auto pace or a routine must not be cut off.
    if (!isRequired && !activeCue && getStatus() !== "off") {
      setStatus("off");
      enqueueCommand(mediaSession.stop);
    }
  }

  function reconnect(): void {
    if (getStatus() !== "failed" && getStatus() !== "interrupted") return;
    enqueueCommand(mediaSession.stop);
    startSession();
  }

  function finishCue(): void {
    activeCue = null;
    if (isRequired && getStatus() !== "failed")
      enqueueCommand(() => mediaSession.playTrack("silence"));
    syncSession();
  }

  function playCue(cue: Cue): void {
    const isBellRinging = activeCue !== null && activeCue.cue !== "tick";
    if (getStatus() === "interrupted" || (cue === "tick" && isBellRinging)) return;
    if (getStatus() === "off" || getStatus() === "failed") {
      device.audio.playCue(cue).catch(notices.reportError);
      return;
    }
    // On Android a second player would open its own session and could take the buttons.
    clearTimeout(activeCue?.timer);
    activeCue = { cue, timer: setTimeout(finishCue, CUE_DURATIONS_MS[cue]) };
    enqueueCommand(() => mediaSession.playTrack(cue));
  }

  function handleButton(button: MediaButton): void {
    if (getStatus() === "interrupted") {
      // iOS does not report the end of every interruption; playback that starts again proves it.
      if (button === "play") enqueueCommand(mediaSession.resume);
      return;
    }
    const isAutoResume =
      button === "play" && clock.getMonotonicTime() - interruptionEndTime < AUTO_RESUME_WINDOW_MS;
    if (!isAutoResume) listeners.onButton(button);
  }

  function handleEvent(event: MediaEvent): void {
    if (getStatus() === "off") return;
    switch (event.type) {
      case "button":
        handleButton(event.button);
        break;
      case "interruptionBegan":
        setStatus("interrupted");
        listeners.onDisruption();
        break;
      case "interruptionEnded":
        if (getStatus() !== "interrupted") break;
        interruptionEndTime = clock.getMonotonicTime();
        setStatus("ready");
        enqueueCommand(mediaSession.resume);
        enqueueCommand(() => mediaSession.setCaption(caption));
        break;
      case "outputDisconnected":
        listeners.onDisruption();
        if (getStatus() === "ready") enqueueCommand(mediaSession.resume);
        break;
      case "failed":
        reportFailure();
    }
  }

  mediaSession.subscribe(handleEvent);
  device.system.onForegroundChange((isForeground) => isForeground && reconnect());

  return {
    store,
    reconnect,
    playCue,
    setRequired(required) {
      isRequired = required;
      syncSession();
    },
    setCaption(nextCaption) {
      if (nextCaption === caption) return;
      caption = nextCaption;
      if (getStatus() === "ready") enqueueCommand(() => mediaSession.setCaption(caption));
    },
  };
}
