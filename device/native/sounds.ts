import type { Cue } from "@/constants/sounds";

/** Metro asset ids. */
export const SOUND_ASSETS: Record<Cue | "silence", number> = {
  silence: require("../../assets/sounds/silence.wav"),
  tick: require("../../assets/sounds/tick.wav"),
  mala: require("../../assets/sounds/mala.wav"),
  step: require("../../assets/sounds/step.wav"),
};
