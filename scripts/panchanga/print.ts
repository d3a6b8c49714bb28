import {
  createAlmanac,
  FIRST_COVERED_DAY,
  isDayCovered,
  LAST_COVERED_DAY,
} from "@/services/panchanga";

import { parseOptions, USAGE } from "./options";

function printObservances(args: string[]): void {
  const { location, tradition, from, to } = parseOptions(args);
  if (!isDayCovered(from) || !isDayCovered(to)) {
    console.error(
      `Calendar data not available outside ${FIRST_COVERED_DAY} to ${LAST_COVERED_DAY}`,
    );
  }
  console.log(
    JSON.stringify(createAlmanac(location, tradition).listObservances(from, to), null, 2),
  );
}

try {
  const args = process.argv.slice(2);
  if (args.includes("--help")) console.log(USAGE);
  else printObservances(args);
} catch (error) {
  console.error(`${error instanceof Error ? error.message : error}\n\n${USAGE}`);
  process.exitCode = 1;
}
