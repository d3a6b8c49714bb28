import type { Page } from "@playwright/test";

/** Opens `path` with the clock running from `time`. */
export async function openAtTime(page: Page, path: string, time = "2027-01-08T10:00:00+05:30") {
  await page.clock.install({ time: new Date(time) });
  await page.goto(path);
}

export function getSelectedDay(page: Page) {
  return page
    .getByRole("radiogroup", { name: "Days of the month" })
    .getByRole("radio", { checked: true });
}
