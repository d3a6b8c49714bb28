import { Asset } from "expo-asset";
import mitt from "mitt";
import { createStore } from "zustand/vanilla";

import type { MediaButton, MediaEvent, MediaSession } from "@/device/inputs";
import { SOUND_ASSETS } from "@/device/native/sounds";

import { simulator } from "../simulator";

const BROWSER_ACTIONS: [MediaSessionAction, MediaButton][] = [
  ["play", "play"],
  ["pause", "pause"],
  ["nexttrack", "next"],
];

const events = mitt<{ media: MediaEvent }>();

/** What the simulated lock screen shows; the caption is null while no session runs. */
export const nowPlaying = createStore<{ caption: string | null }>(() => ({ caption: null }));

export function emitMediaEvent(event: MediaEvent): void {
  events.emit("media", event);
}

export function pressMediaButton(button: MediaButton): void {
  emitMediaEvent({ type: "button", button });
}

/** Loops silence so that real media keys arrive through the browser's Media Session API. */
export function createBrowserMediaSession(): MediaSession {
  const element = Object.assign(new Audio(), { loop: true });

  // The browser rejects playback before the first click; the simulated buttons work regardless.
  const resume = async (): Promise<void> => void element.play().catch(() => {});

  const playTrack: MediaSession["playTrack"] = (track) => {
    element.src = Asset.fromModule(SOUND_ASSETS[track]).uri;
    return resume();
  };

  for (const [action, button] of BROWSER_ACTIONS) {
    navigator.mediaSession.setActionHandler(action, () => pressMediaButton(button));
  }
  simulator.subscribe(({ isInCall }, previous) => {
    if (isInCall !== previous.isInCall)
      emitMediaEvent({ type: isInCall ? "interruptionBegan" : "interruptionEnded" });
  });

  return {
    resume,
    playTrack,
    subscribe: (listener) => events.on("media", listener),
    async start() {
      const { isMediaSessionBlocked, isInCall } = simulator.getState();
      if (isMediaSessionBlocked) throw new Error("Simulated media session failure");
      await playTrack("silence");
      if (isInCall) emitMediaEvent({ type: "interruptionBegan" });
    },
    async stop() {
      element.pause();
      navigator.mediaSession.metadata = null;
      nowPlaying.setState({ caption: null });
    },
    async setCaption(caption) {
      navigator.mediaSession.metadata = new MediaMetadata({ title: caption, artist: "Smarani" });
      nowPlaying.setState({ caption });
    },
  };
}
