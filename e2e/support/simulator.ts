import type { Locator, Page } from "@playwright/test";

/** Opens the simulated-phone drawer, runs `action` in it and closes it. */
export async function runInSimulator(page: Page, action: (drawer: Locator) => Promise<void>) {
  await page.getByTestId("simulator-handle").click();
  await action(page.getByTestId("simulator"));
  await page.getByRole("button", { name: "Close simulated phone" }).click();
}

export function toggleCondition(page: Page, name: string) {
  return runInSimulator(page, (drawer) => drawer.getByRole("switch", { name }).click());
}
