import type { Page } from "@playwright/test";

import type { Backup } from "@/services/backup";
import { toStorageDump } from "@/test-utils/seed";
import { NOW } from "@/test-utils/time";

/** Longer than the debounce interval for buttons. */
const PRESS_INTERVAL_MS = 200;

/** Writes `backup` to the browser's MMKV before the first page load; reloads keep later changes. */
export async function seedStorage(page: Page, backup: Backup) {
  await page.addInitScript((dump) => {
    if (location.protocol !== "http:" || document.cookie.includes("isSeeded")) return;
    document.cookie = "isSeeded=true; path=/";
    for (const [instanceId, entries] of Object.entries(dump)) {
      for (const [key, value] of Object.entries(entries))
        localStorage.setItem(`${instanceId}\\${key}`, value);
    }
  }, toStorageDump(backup));
}

export async function openApp(page: Page, path: string, backup?: Backup, time = NOW) {
  await page.clock.install({ time });
  if (backup) await seedStorage(page, backup);
  await page.goto(path);
  await page.getByRole("heading").first().waitFor();
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole("textbox", { name, exact: true });
}

export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function openTab(page: Page, name: string) {
  return page.getByRole("tab", { name }).click();
}

export async function pressKey(page: Page, key: string, pressCount = 1) {
  for (let index = 0; index < pressCount; index++) {
    await page.clock.fastForward(PRESS_INTERVAL_MS);
    await page.keyboard.press(key);
  }
}

export async function tapSurface(page: Page, tapCount = 1) {
  for (let index = 0; index < tapCount; index++) await page.getByTestId("counter-surface").click();
}
