import { buildBackup, buildMantra } from "@/test-utils/seed";

import { getButton, openApp } from "./support/app";
import { expect, test } from "./support/fixtures";
import { recordTake, saveMantraWithRecording } from "./support/flows";
import { toggleCondition } from "./support/simulator";

test("a recording survives a reload and counts three loops while locked", async ({ page }) => {
  await openApp(
    page,
    "/edit/mantra?id=mantra",
    buildBackup({ mantras: [buildMantra({ malaSize: 3 })] }),
  );
  await saveMantraWithRecording(page);
  await page.goto("/counter/mantra");
  await getButton(page, "Loop").click();
  await getButton(page, "Start").click();
  await toggleCondition(page, "Locked");
  await expect(page.getByTestId("lock-screen")).toContainText("3 counted", { timeout: 30_000 });
  await getButton(page, "Unlock").click();
  await expect(page.getByText("Tap anywhere to count")).toBeVisible();
});

test("a take can be played back before it is saved", async ({ page }) => {
  await openApp(page, "/edit/mantra");
  await recordTake(page);
  await getButton(page, "Play recording").click();
  await expect(getButton(page, "Stop playing")).toBeVisible();
  await expect(getButton(page, "Play recording")).toBeVisible();
});

test("recording stops by itself at two minutes", async ({ page }) => {
  await openApp(page, "/edit/mantra");
  await getButton(page, "Record this mantra").click();
  await getButton(page, "Record").click();
  await expect(page.getByTestId("recording-time")).not.toHaveText("0:00");
  await page.clock.fastForward(120_000);
  await expect(getButton(page, "Save recording")).toBeVisible();
});

test("a denied microphone is explained, with a link to settings", async ({ page }) => {
  await openApp(page, "/edit/mantra");
  await toggleCondition(page, "Deny permissions");
  await getButton(page, "Record this mantra").click();
  await getButton(page, "Record").click();
  await expect(page.getByRole("alert")).toContainText("needs the microphone");
  await expect(getButton(page, "Open settings")).toBeVisible();
});

test("a missing file disables the loop", async ({ page }) => {
  await openApp(
    page,
    "/counter/mantra",
    buildBackup({ mantras: [buildMantra({ audioPath: "missing.m4a" })] }),
  );
  await getButton(page, "Loop").click();
  await expect(page.getByText("Recording not found")).toBeVisible();
  await expect(getButton(page, "Start")).toBeDisabled();
});
