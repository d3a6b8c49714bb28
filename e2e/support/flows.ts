import { expect, type Page } from "@playwright/test";
import { readFileSync } from "node:fs";

import { getButton, openTab } from "./app";

/** Records about a second from the fake microphone, in an open mantra editor. */
export async function recordTake(page: Page) {
  await getButton(page, /^Record (this mantra|again)$/).click();
  await getButton(page, "Record").click();
  await expect(page.getByTestId("recording-time")).not.toHaveText("0:00");
  await getButton(page, "Stop").click();
}

export async function saveMantraWithRecording(page: Page) {
  await recordTake(page);
  await getButton(page, "Save recording").click();
  await getButton(page, "Save").click();
  await expect(getButton(page, "Start japa")).toBeVisible();
}

export async function chooseBackupFile(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Restore backup").click();
  await (
    await fileChooser
  ).setFiles({ name: "renamed file", mimeType: "application/octet-stream", buffer });
}

/** Exports a backup, erases everything that the app stored, and restores it from the first-run screen. */
export async function moveToNewPhone(page: Page) {
  await openTab(page, "Settings");
  const download = page.waitForEvent("download");
  await getButton(page, /^Export backup/).click();
  const archive = readFileSync(await (await download).path());

  const { origin } = new URL(page.url());
  const session = await page.context().newCDPSession(page);
  await session.send("Storage.clearDataForOrigin", {
    origin,
    storageTypes: "local_storage,indexeddb",
  });
  await page.goto("/");
  await expect(getButton(page, "Create your first mantra")).toBeVisible();

  await chooseBackupFile(page, archive);
  await getButton(page, "Replace").click();
  await expect(page.getByText("Backup restored", { exact: true })).toBeVisible();
}
