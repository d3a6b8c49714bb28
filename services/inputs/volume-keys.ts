import pLimit from "p-limit";

import type { Unsubscribe } from "@/device/system";
import type { Core } from "@/services/core";

import { DEBOUNCE_MS } from "./button-filter";

/** A key reports nothing at either end of the range, so the level is kept between these. */
const MIN_BASELINE = 0.25;
const MAX_BASELINE = 0.75;
/** A level this close to the baseline is the echo of a reset. Smaller than one key step. */
const ECHO_TOLERANCE = 0.02;
/** A larger jump is the stored level of another output, such as earbuds that just connected. */
const MAX_KEY_STEP = 0.15;

interface Capture {
  userLevel: number;
  baseline: number;
  unsubscribe: Unsubscribe;
}

interface VolumeKeys {
  setEnabled(isEnabled: boolean): void;
  /** True while the level is raised from the user's zero, when the app must stay silent. */
  isUserMuted(): boolean;
}

/** Derives key presses from volume levels, and restores the user's level afterwards. */
export function createVolumeKeys(
  { device, notices }: Core,
  onKey: (direction: "up" | "down") => void,
): VolumeKeys {
  const { volume, clock } = device;
  const runSerially = pLimit(1);
  let isEnabled = false;
  let capture: Capture | null = null;
  let lastKeyTime = -Infinity;

  function enqueueCommand(command: () => Promise<void>): void {
    runSerially(command).catch(notices.reportError);
  }

  function handleLevel(level: number): void {
    if (!capture) return;
    const { baseline } = capture;
    const distance = Math.abs(level - baseline);
    if (distance < ECHO_TOLERANCE) return;

    const now = clock.getMonotonicTime();
    if (distance > MAX_KEY_STEP && now - lastKeyTime >= DEBOUNCE_MS) {
      capture.unsubscribe();
      capture = null;
      enqueueCommand(startCapture);
      enqueueCommand(syncCapture);
      return;
    }
    lastKeyTime = now;
    if (isEnabled) onKey(level > baseline ? "up" : "down");
    volume.setLevel(baseline).catch(notices.reportError);
  }

  async function startCapture(): Promise<void> {
    const userLevel = await volume.getLevel();
    await volume.setSystemPanelHidden(true);
    await volume.setLevel(Math.min(MAX_BASELINE, Math.max(MIN_BASELINE, userLevel)));
    // Read back, because Android rounds the level down to one of its steps.
    const baseline = await volume.getLevel();
    capture = { userLevel, baseline, unsubscribe: volume.onLevelChange(handleLevel) };
  }

  async function stopCapture({ unsubscribe, userLevel }: Capture): Promise<void> {
    unsubscribe();
    capture = null;
    await volume.setLevel(userLevel);
    await volume.setSystemPanelHidden(false);
  }

  async function syncCapture(): Promise<void> {
    if (isEnabled && !capture) await startCapture();
    else if (!isEnabled && capture) await stopCapture(capture);
  }

  return {
    isUserMuted: () => capture?.userLevel === 0,
    setEnabled(enabled) {
      if (enabled === isEnabled) return;
      isEnabled = enabled;
      enqueueCommand(syncCapture);
    },
  };
}
