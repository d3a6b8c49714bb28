import type { Cue } from "@/constants/sounds";

export type PlaybackOutcome = "finished" | "interrupted" | "failed";

export interface ClipPlayer {
  /** Plays the clip from its start. */
  play(): Promise<void>;
  release(): void;
}

export interface ClipOptions {
  uri: string;
  /** True when the clip plays beside the media session and must not displace it. */
  sharesMediaSession: boolean;
  /** Called at most once for each call of `play`, and never after `release`. */
  onEnd: (outcome: PlaybackOutcome) => void;
}

export interface Audio {
  /** Plays `cue` over other apps' audio. For use only while the media session is stopped. */
  playCue(cue: Cue): Promise<void>;
  openClip(options: ClipOptions): ClipPlayer;
  requestMicrophonePermission(): Promise<boolean>;
  setRecordingMode(isRecording: boolean): Promise<void>;
}
