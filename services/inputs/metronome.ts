import type { Clock, Unsubscribe } from "@/device/system";

/**
 * Calls `onBeat` every `intervalMs`. Beats are scheduled on a fixed grid, so timer lateness does
 * not accumulate. Beats missed during a suspension are skipped.
 */
export function startMetronome(clock: Clock, intervalMs: number, onBeat: () => void): Unsubscribe {
  const startTime = clock.getMonotonicTime();
  let timer = setTimeout(handleBeat, intervalMs);

  function handleBeat(): void {
    const elapsedMs = clock.getMonotonicTime() - startTime;
    // Rounding keeps the next beat at least half an interval away from a late one.
    const nextBeatIndex = Math.round(elapsedMs / intervalMs) + 1;
    timer = setTimeout(handleBeat, nextBeatIndex * intervalMs - elapsedMs);
    onBeat();
  }

  return () => clearTimeout(timer);
}
