import * as fc from "fast-check";

import { createSimulation, stepArbitrary } from "@/test-utils/practice-simulation";
import { NOW } from "@/test-utils/time";

const SEED = 108;
const PRESS_COUNT = Number(process.env.ENDURANCE_PRESSES ?? 3000);
const ENDURANCE_TIMEOUT_MS = 1_800_000;

test("no sequence of actions and faults loses or doubles a saved press", async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 30, size: "max" }),
    async (steps) => {
      jest.clearAllTimers();
      jest.setSystemTime(NOW);
      setTimeZone("Asia/Kolkata");
      const simulation = createSimulation();
      await simulation.runActions([...steps, ["killApp", 0]]);
      simulation.assertCounts();
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 100 });
});

test(
  `one long run of ${PRESS_COUNT} presses loses and doubles nothing`,
  async () => {
    const simulation = createSimulation();
    for (let seed = SEED; simulation.getPressCount() < PRESS_COUNT; seed++) {
      await simulation.runActions(fc.sample(stepArbitrary, { seed, numRuns: 100, unbiased: true }));
      simulation.assertCounts();
    }
  },
  ENDURANCE_TIMEOUT_MS,
);
