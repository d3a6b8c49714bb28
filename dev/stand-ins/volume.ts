import { createStore } from "zustand/vanilla";

import type { Volume } from "@/device/inputs";

const STEP_COUNT = 15;

interface SimulatedVolume extends Volume {
  pressKey(direction: 1 | -1): void;
}

/** A stepped volume that, like a phone's, reports every change and nothing at either end. */
export function createSimulatedVolume(): SimulatedVolume {
  const step = createStore(() => 7);
  return {
    getLevel: async () => step.getState() / STEP_COUNT,
    setLevel: async (level) => step.setState(Math.round(level * STEP_COUNT)),
    setSystemPanelHidden: async () => {},
    onLevelChange: (listener) => step.subscribe((value) => listener(value / STEP_COUNT)),
    pressKey: (direction) =>
      step.setState(Math.max(0, Math.min(STEP_COUNT, step.getState() + direction))),
  };
}
