import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { openApp } from "./support/app";
import { expect, test } from "./support/fixtures";
import { BASE_SCREENS, DETAIL_SCREENS, SAMPLE } from "./support/screens";

test.use({ contextOptions: { reducedMotion: "reduce" } });

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`);
}

const CASES = [
  ...BASE_SCREENS.map((screen) => ({ ...screen, name: `empty ${screen.name}`, backup: undefined })),
  ...[...BASE_SCREENS, ...DETAIL_SCREENS].map((screen) => ({ ...screen, backup: SAMPLE })),
];

for (const { name, path, prepare, backup } of CASES) {
  test(`${name} has no serious axe violation in either theme`, async ({ page }) => {
    await openApp(page, path, backup);
    await prepare?.(page);
    for (const colorScheme of ["light", "dark"] as const) {
      await page.emulateMedia({ colorScheme });
      expect(await findSeriousViolations(page), colorScheme).toEqual([]);
    }
  });
}
