import { buildBackup, buildDailySessions, buildVow } from "@/test-utils/seed";
import { TODAY } from "@/test-utils/time";

import { getButton, openApp } from "./support/app";
import { expect, test } from "./support/fixtures";
import { chooseBackupFile, moveToNewPhone, saveMantraWithRecording } from "./support/flows";

const BACKUP = buildBackup({ sessions: buildDailySessions(TODAY, 3, 108), vows: [buildVow()] });

test("acceptance 11: a backup brings everything to a new phone", async ({ page }) => {
  await openApp(page, "/edit/mantra?id=mantra", BACKUP);
  await saveMantraWithRecording(page);
  await moveToNewPhone(page);
  await expect(page.getByTestId("streak")).toHaveText("3");
  await expect(page.getByText("108 of 1L")).toBeVisible();

  await page.goto("/practice/history");
  await expect(getButton(page, /^Gayatri/)).toHaveCount(3);

  await page.goto("/counter/mantra");
  await getButton(page, "Loop").click();
  await getButton(page, "Start").click();
  await expect(page.getByTestId("session-total")).not.toHaveText("0");
});

test("acceptance 12: a corrupted backup changes nothing", async ({ page }) => {
  await openApp(page, "/settings", BACKUP);
  await chooseBackupFile(page, Buffer.from(JSON.stringify(buildBackup()).slice(0, 200)));
  await expect(page.getByText("This backup could not be read")).toBeVisible();
  await expect(page.getByText("The file is cut short or damaged.")).toBeVisible();
  await page.goto("/");
  await expect(page.getByTestId("today-total")).toHaveText("108");
});

test("cancelling the confirmation changes nothing", async ({ page }) => {
  await openApp(page, "/settings", BACKUP);
  await chooseBackupFile(page, Buffer.from(JSON.stringify(buildBackup())));
  await getButton(page, "Cancel").click();
  await page.goto("/");
  await expect(page.getByTestId("today-total")).toHaveText("108");
});
