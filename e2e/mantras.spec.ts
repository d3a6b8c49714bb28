import { buildBackup, buildDailySessions, buildVow } from "@/test-utils/seed";
import { TODAY } from "@/test-utils/time";

import { getButton, getField, getVisibleText, openApp } from "./support/app";
import { expect, test } from "./support/fixtures";
import { toggleCondition } from "./support/simulator";

test("a bad value gets a message and keeps what was typed", async ({ page }) => {
  await openApp(page, "/edit/mantra");
  await getField(page, "Name").fill("Sri Rama");
  await getField(page, "Daily goal in malas").fill("1.5");
  await getButton(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText("Enter a whole number from 1 to 1,000");
  await expect(getField(page, "Daily goal in malas")).toHaveValue("1.5");
});

test("a failed save keeps the editor open", async ({ page }) => {
  await openApp(page, "/edit/mantra");
  await getField(page, "Name").fill("Sri Rama");
  await toggleCondition(page, "Storage full");
  await getButton(page, "Save").click();
  await expect(page.getByTestId("toast")).toContainText("Not saved");
  await expect(getField(page, "Name")).toHaveValue("Sri Rama");
});

test("cancelling an edited form asks first", async ({ page }) => {
  await openApp(page, "/edit/mantra");
  await getButton(page, "Gayatri").click();
  await getButton(page, "Cancel").click();
  await getButton(page, "Discard").click();
  await expect(getButton(page, "Create your first mantra")).toBeVisible();
});

test("a name with markup stays text", async ({ page }) => {
  await openApp(page, "/edit/mantra");
  await getField(page, "Name").fill("<b>Om</b>");
  await getButton(page, "Save").click();
  await expect(getVisibleText(page, "<b>Om</b>")).toBeVisible();
});

test("the editor links to the mantra's vow", async ({ page }) => {
  await openApp(page, "/practice/mantras", buildBackup({ vows: [buildVow()] }));
  await getButton(page, /^Gayatri/).click();
  await getButton(page, /^Vow of 1L/).click();
  await expect(page.getByTestId("vow-finish")).toHaveText("Not enough practice yet");
});

test("a deleted mantra's sessions stay in History", async ({ page }) => {
  await openApp(
    page,
    "/practice/mantras",
    buildBackup({ sessions: buildDailySessions(TODAY, 1, 108) }),
  );
  await getButton(page, /^Gayatri/).click();
  await getButton(page, "Delete mantra").click();
  await getButton(page, "Delete").click();
  await getButton(page, "Back to Practice").click();
  await getButton(page, /^History/).click();
  await expect(getButton(page, /^\(deleted mantra\)/)).toContainText("108");
});
