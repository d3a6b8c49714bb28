import type { Cue } from "@/constants/sounds";

import type { Unsubscribe } from "./system";

export type MediaButton = "toggle" | "play" | "pause" | "next";

export type MediaEvent =
  | { type: "button"; button: MediaButton }
  /** A call or another app took the audio. */
  | { type: "interruptionBegan" }
  | { type: "interruptionEnded" }
  /** The system paused playback because earbuds were unplugged or disconnected. */
  | { type: "outputDisconnected" }
  | { type: "failed" };

/** A media session that plays silence to receive buttons and keep the app running while locked. */
export interface MediaSession {
  start(): Promise<void>;
  /** Releases the session, the audio focus and the wake lock. */
  stop(): Promise<void>;
  /** Continues playback after the system paused it. */
  resume(): Promise<void>;
  /** Plays `track` from its start, repeating it until the next call. */
  playTrack(track: Cue | "silence"): Promise<void>;
  /** Sets the line that the lock screen and Bluetooth displays show beside the app's name. */
  setCaption(caption: string): Promise<void>;
  subscribe(listener: (event: MediaEvent) => void): void;
}

/** The media volume, from 0 to 1. The platforms report levels, not key presses. */
export interface Volume {
  getLevel(): Promise<number>;
  /** May round `level` to a step, and may report the result to level listeners. */
  setLevel(level: number): Promise<void>;
  setSystemPanelHidden(isHidden: boolean): Promise<void>;
  onLevelChange(listener: (level: number) => void): Unsubscribe;
}

export type HapticPattern = Cue | "saveFailed";

export interface Haptics {
  play(pattern: HapticPattern): void;
}

export interface Display {
  setKeepAwake(isAwake: boolean): void;
}
