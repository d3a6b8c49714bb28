import type { Page } from "@playwright/test";

import { openApp } from "./app";

/** Opens `path` on a fresh install, with the clock running from `time`. */
export function openAtTime(page: Page, path: string, time = "2027-01-08T10:00:00+05:30") {
  return openApp(page, path, undefined, new Date(time));
}

export function getSelectedDay(page: Page) {
  return page
    .getByRole("radiogroup", { name: "Days of the month" })
    .getByRole("radio", { checked: true });
}
