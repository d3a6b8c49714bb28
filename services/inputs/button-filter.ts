import type { Clock } from "@/device/system";

/** An event less than this long after the previous one from its source is the same press. */
export const DEBOUNCE_MS = 150;

/** An ambiguous event this close to a call or a disconnect was caused by it. */
const DISRUPTION_WINDOW_MS = 500;

export type ButtonSource = "media" | "volume" | "key";

export interface ButtonEvent {
  source: ButtonSource;
  /** The user-facing name of the button. */
  label: string;
  /** True for events that the system also generates by itself: pause and volume changes. */
  isAmbiguous: boolean;
}

interface ButtonFilter {
  handleEvent(event: ButtonEvent): void;
  /** Reports a call or a disconnect. Ambiguous events on either side of it do not count. */
  reportDisruption(): void;
}

/** Turns raw button events into presses. `onPress` returns a function that retracts its press. */
export function createButtonFilter(
  clock: Clock,
  onPress: (event: ButtonEvent) => () => void,
): ButtonFilter {
  const lastEventTimes: Record<ButtonSource, number> = {
    media: -Infinity,
    volume: -Infinity,
    key: -Infinity,
  };
  let lastDisruptionTime = -Infinity;
  /** The latest press of each source, newest first: the order in which they can be retracted. */
  let latestPresses: { event: ButtonEvent; time: number; retractPress: () => void }[] = [];

  return {
    handleEvent(event) {
      const now = clock.getMonotonicTime();
      const isSamePress = now - lastEventTimes[event.source] < DEBOUNCE_MS;
      lastEventTimes[event.source] = now;
      if (isSamePress) return;
      if (event.isAmbiguous && now - lastDisruptionTime < DISRUPTION_WINDOW_MS) return;

      const otherPresses = latestPresses.filter((press) => press.event.source !== event.source);
      latestPresses = [{ event, time: now, retractPress: onPress(event) }, ...otherPresses];
    },
    reportDisruption() {
      lastDisruptionTime = clock.getMonotonicTime();
      for (const { event, time, retractPress } of latestPresses) {
        if (event.isAmbiguous && lastDisruptionTime - time < DISRUPTION_WINDOW_MS) retractPress();
      }
      latestPresses = [];
    },
  };
}
