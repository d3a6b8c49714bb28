/** Audible length of each cue: a count, the end of a mala, the end of a routine step. */
export const CUE_DURATIONS_MS = { tick: 250, mala: 3000, step: 2500 } as const;

export type Cue = keyof typeof CUE_DURATIONS_MS;
