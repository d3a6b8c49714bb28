export type { ButtonEvent, ButtonSource } from "./button-filter";
export { createInputs, type Inputs } from "./inputs";
export type { MediaStatus } from "./media-controller";
export { createPaceFormSchema, getPaceTarget } from "./pace-form";
export type { Pace } from "./pacing";
