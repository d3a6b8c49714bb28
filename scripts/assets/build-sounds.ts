import { writeFileSync } from "node:fs";
import { WaveFile } from "wavefile";

import { CUE_DURATIONS_MS, type Cue } from "@/constants/sounds";
import { sumValues } from "@/services/numbers";

const SAMPLE_RATE = 8000;
/** The media session repeats its track, so a late return to silence must not sound a cue twice. */
const TRAILING_SILENCE_SECONDS = 5;
const SILENCE_SECONDS = 10;

/** Returns the amplitude, from -1 to 1, at `seconds`. */
type Signal = (seconds: number) => number;

/** Frequency ratios and weights of a struck bowl's partials. */
const BELL_PARTIALS = [
  { ratio: 1, weight: 0.3 },
  { ratio: 1.004, weight: 0.12 },
  { ratio: 2.76, weight: 0.1 },
  { ratio: 4.9, weight: 0.03 },
];

function createBell(frequency: number, decayRate: number, startSeconds = 0): Signal {
  return (seconds) => {
    const time = Math.max(0, seconds - startSeconds);
    const partials = BELL_PARTIALS.map(
      ({ ratio, weight }) =>
        weight * Math.exp(-time * decayRate * Math.sqrt(ratio)) * Math.sin(2 * Math.PI * frequency * ratio * time),
    );
    return Math.min(1, time / 0.004) * sumValues(partials);
  };
}

const stepNotes = [523.25, 659.25, 783.99].map((frequency, index) => createBell(frequency, 3.5, index * 0.3));

const CUE_SIGNALS: Record<Cue, Signal> = {
  tick: createBell(740, 70),
  mala: createBell(528, 2),
  step: (seconds) => sumValues(stepNotes.map((note) => note(seconds))),
};

function writeSound(name: string, durationSeconds: number, signal: Signal): void {
  const samples = Int16Array.from({ length: durationSeconds * SAMPLE_RATE }, (_, index) => signal(index / SAMPLE_RATE) * 0x7fff);
  const wave = new WaveFile();
  wave.fromScratch(1, SAMPLE_RATE, "16", samples);
  writeFileSync(`assets/sounds/${name}.wav`, wave.toBuffer());
}

writeSound("silence", SILENCE_SECONDS, () => 0);
for (const [cue, signal] of Object.entries(CUE_SIGNALS)) {
  writeSound(cue, CUE_DURATIONS_MS[cue as Cue] / 1000 + TRAILING_SILENCE_SECONDS, signal);
}
