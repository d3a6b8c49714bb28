import type { Page } from "@playwright/test";

import { getSelectedDay, openAtTime } from "./support/calendar";
import { expect, test } from "./support/fixtures";
import { runInSimulator, toggleCondition } from "./support/simulator";

const EKADASHI_REMINDER = { name: "Tomorrow: Pausha Putrada Ekadashi" };

const getReminderSwitch = (page: Page) => page.getByRole("switch", { name: "Reminders" });
const tapReminder = (page: Page) =>
  runInSimulator(page, (drawer) => drawer.getByRole("button", EKADASHI_REMINDER).click());

test.beforeEach(({ page }) => openAtTime(page, "/settings", "2027-01-17T10:00:00+05:30"));

test("acceptance 10: an Ekadashi tomorrow is scheduled for 19:00 today", async ({ page }) => {
  await getReminderSwitch(page).click();
  await runInSimulator(page, (drawer) =>
    expect(drawer.getByRole("button", EKADASHI_REMINDER)).toContainText("Sun 17 Jan 2027, 19:00"),
  );
});

test("the next reminder follows the chosen time", async ({ page }) => {
  await getReminderSwitch(page).click();
  await page.getByLabel("Reminder time").fill("20:30");
  await expect(page.getByText("Today at 8:30 pm, ahead of Pausha Putrada Ekadashi")).toBeVisible();
});

test("a muted kind sends no reminder", async ({ page }) => {
  await getReminderSwitch(page).click();
  await page.getByRole("button", { name: "Remind me of" }).click();
  await page.getByRole("switch", { name: "Ekadashi" }).click();
  await page.getByRole("button", { name: "Back to Settings" }).click();
  await expect(page.getByText("ahead of Budha Pradosha")).toBeVisible();
});

test("a tapped reminder opens its day, each time", async ({ page }) => {
  await getReminderSwitch(page).click();
  await tapReminder(page);
  await expect(getSelectedDay(page)).toHaveAccessibleName(/^Monday, 18 January/);
  await page.getByRole("button", { name: "Next month" }).click();
  await tapReminder(page);
  await expect(getSelectedDay(page)).toHaveAccessibleName(/^Monday, 18 January/);
});

for (const row of ["Remind me of", "Place"]) {
  test(`a reminder tapped on the screen behind "${row}" opens its day`, async ({ page }) => {
    await getReminderSwitch(page).click();
    await page.getByRole("button", { name: new RegExp(`^${row}`) }).click();
    await tapReminder(page);
    await expect(getSelectedDay(page)).toHaveAccessibleName(/^Monday, 18 January/);
  });
}

test("a reminder tapped over an editor asks before discarding it", async ({ page }) => {
  await getReminderSwitch(page).click();
  await page.getByRole("button", { name: /^Place/ }).click();
  await page.getByRole("button", { name: "Enter coordinates" }).click();
  await page.getByLabel("Latitude").fill("18.52");
  await runInSimulator(page, async (drawer) => {
    await drawer.getByRole("button", EKADASHI_REMINDER).click();
    await page.getByRole("button", { name: "Keep editing" }).click();
  });
  await expect(page.getByLabel("Latitude")).toHaveValue("18.52");
});

test("a denied permission turns the switch off and offers the system settings", async ({
  page,
}) => {
  await toggleCondition(page, "Deny permissions");
  await getReminderSwitch(page).click();
  await expect(page.getByText("Allow notifications for Smarani")).toBeVisible();
  await expect(getReminderSwitch(page)).not.toBeChecked();

  await page.getByRole("button", { name: "Open settings" }).click();
  await getReminderSwitch(page).click();
  await expect(page.getByText("Next reminder")).toBeVisible();
});
