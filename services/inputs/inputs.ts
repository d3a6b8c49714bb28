import type { Cue } from "@/constants/sounds";
import type { MediaButton } from "@/device/inputs";
import type { Unsubscribe } from "@/device/system";
import type { Core } from "@/services/core";
import type { CounterPressEvent } from "@/services/counting";

import { createButtonFilter, type ButtonEvent } from "./button-filter";
import { getLockScreenCaption } from "./lock-screen-caption";
import { createMediaController, type MediaController } from "./media-controller";
import { createPacing, type Pacing } from "./pacing";
import { createVolumeKeys } from "./volume-keys";

const MEDIA_BUTTON_LABELS: Record<MediaButton, string> = {
  toggle: "Play / pause",
  play: "Play",
  pause: "Pause",
  next: "Next",
};

/** Connects buttons, pacing and feedback to the counting service. */
export interface Inputs {
  media: Pick<MediaController, "store" | "reconnect">;
  pacing: Pacing;
  /** Reports Enter or Space from a keyboard or clicker. */
  reportKey(): void;
  /** Sends presses to `listener` instead of counting them, until the result is called. */
  startButtonTest(listener: (event: ButtonEvent) => void): Unsubscribe;
}

export function createInputs(core: Core): Inputs {
  const { device, database, counting } = core;
  let testListener: ((event: ButtonEvent) => void) | null = null;

  const pacing = createPacing(core);
  const buttonFilter = createButtonFilter(device.clock, handleButtonPress);
  const volumeKeys = createVolumeKeys(core, (direction) =>
    buttonFilter.handleEvent({ source: "volume", label: `Volume ${direction}`, isAmbiguous: true }),
  );
  const media = createMediaController(core, {
    onButton: handleMediaButton,
    onDisruption() {
      buttonFilter.reportDisruption();
      pacing.suspend();
    },
  });

  function handleMediaButton(button: MediaButton): void {
    if (testListener || database.store.getState().settings.mediaButtons) {
      const label = MEDIA_BUTTON_LABELS[button];
      buttonFilter.handleEvent({ source: "media", label, isAmbiguous: button === "pause" });
    } else if (button === "pause" || button === "toggle") {
      pacing.suspend();
    }
  }

  function handleButtonPress(event: ButtonEvent): () => void {
    if (testListener) {
      testListener(event);
      playFeedback("tick");
    }
    const press = testListener ? null : counting.addPress(event.source);
    return () => press && counting.retractPress(press);
  }

  function playFeedback(cue: Cue, isSaved = true): void {
    const { haptics, bell, tickSound } = database.store.getState().settings;
    if (!isSaved) device.haptics.play("saveFailed");
    else if (haptics) device.haptics.play(cue);

    const isAudible = cue === "tick" ? tickSound : bell;
    if (isAudible && !volumeKeys.isUserMuted()) media.playCue(cue);
  }

  function handleCount({
    total,
    isMalaComplete,
    isStepComplete,
    isSaved,
  }: CounterPressEvent): void {
    const { pace } = pacing.store.getState();
    const isPaceComplete = pace !== null && total >= pace.targetTotal;
    if (isStepComplete) playFeedback("step", isSaved);
    else playFeedback(isMalaComplete || isPaceComplete ? "mala" : "tick", isSaved);
    // After the cue, which keeps the media session running until it has sounded.
    if (isPaceComplete) pacing.stop();
  }

  function syncDevices(): void {
    const { settings } = database.store.getState();
    const { activeSession } = counting.store.getState();
    const { pace, isSuspended } = pacing.store.getState();
    const isTesting = testListener !== null;
    const isCounting = activeSession !== null && !activeSession.isPaused;
    const isPacing = isCounting && pace !== null && !isSuspended;

    media.setCaption(getLockScreenCaption(core));
    media.setRequired(isTesting || isPacing || (activeSession !== null && settings.mediaButtons));

    // During a call or the voice loop, the user needs the keys to set the volume.
    const isVolumeInUse =
      media.store.getState().status === "interrupted" || (isPacing && pace.mode === "loop");
    const areKeysRequired = isTesting || (isCounting && settings.volumeKeys && !isVolumeInUse);
    volumeKeys.setEnabled(areKeysRequired && device.system.isForeground());
  }

  counting.events.on("press", handleCount);
  for (const store of [counting.store, database.store, pacing.store, media.store])
    store.subscribe(syncDevices);
  device.system.onForegroundChange(syncDevices);

  return {
    media,
    pacing,
    reportKey: () =>
      buttonFilter.handleEvent({ source: "key", label: "Enter or Space", isAmbiguous: false }),
    startButtonTest(listener) {
      testListener = listener;
      syncDevices();
      return () => {
        testListener = null;
        syncDevices();
      };
    },
  };
}
