import { createStore, type StoreApi } from "zustand/vanilla";

import type { PlaybackOutcome } from "@/device/audio";
import type { Unsubscribe } from "@/device/system";
import type { Core } from "@/services/core";

import { startMetronome } from "./metronome";

/** An automatic source of counts. It stops when the session total reaches `targetTotal`. */
export type Pace = { targetTotal: number } & (
  { mode: "auto"; intervalMs: number } | { mode: "loop"; uri: string }
);

interface PacingState {
  pace: Pace | null;
  /** True after a call or a disconnect, until the user continues. */
  isSuspended: boolean;
}

export interface Pacing {
  store: StoreApi<PacingState>;
  /** Replaces the current pace, so auto pace and the voice loop exclude each other. */
  start(pace: Pace): void;
  stop(): void;
  suspend(): void;
}

export function createPacing({ device, counting, notices }: Core): Pacing {
  const store = createStore<PacingState>(() => ({ pace: null, isSuspended: false }));
  let running: { pace: Pace; stopSource: Unsubscribe } | null = null;

  const stop = (): void => store.setState({ pace: null, isSuspended: false });
  const suspend = (): void => store.setState(({ pace }) => ({ isSuspended: pace !== null }));

  function startVoiceLoop(uri: string): Unsubscribe {
    let isStopped = false;
    // The player's own loop mode reports no finish, so each playback is started separately.
    const player = device.audio.openClip({ uri, sharesMediaSession: true, onEnd: handleEnd });
    const playClip = (): void => void player.play().catch(() => handleEnd("failed"));

    function handleEnd(outcome: PlaybackOutcome): void {
      if (isStopped) return;
      if (outcome === "finished") {
        counting.addPress("loop");
        if (!isStopped) playClip();
      } else if (outcome === "interrupted") {
        suspend();
      } else {
        stop();
        notices.showError("This recording could not be played");
      }
    }

    playClip();
    return () => {
      isStopped = true;
      player.release();
    };
  }

  function startSource(pace: Pace): Unsubscribe {
    if (pace.mode === "loop") return startVoiceLoop(pace.uri);
    return startMetronome(device.clock, pace.intervalMs, () => counting.addPress("auto"));
  }

  function syncSource(): void {
    const { pace, isSuspended } = store.getState();
    const { activeSession } = counting.store.getState();
    const requiredPace = activeSession && !activeSession.isPaused && !isSuspended ? pace : null;
    if (requiredPace === (running?.pace ?? null)) return;
    running?.stopSource();
    running = requiredPace && { pace: requiredPace, stopSource: startSource(requiredPace) };
  }

  store.subscribe(syncSource);
  counting.store.subscribe(({ activeSession }, previous) => {
    if (activeSession?.id === previous.activeSession?.id) syncSource();
    else stop();
  });

  return {
    store,
    stop,
    suspend,
    start(pace) {
      store.setState({ pace, isSuspended: false });
      counting.setPaused(false);
    },
  };
}
