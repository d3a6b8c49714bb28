import type { Page } from "@playwright/test";

import {
  getButton,
  getField,
  getVisibleText,
  openApp,
  openTab,
  pressKey,
  tapSurface,
} from "./support/app";
import { openAtTime } from "./support/calendar";
import { expect, test } from "./support/fixtures";
import { moveToNewPhone } from "./support/flows";
import { runInSimulator, toggleCondition } from "./support/simulator";

async function chooseCity(page: Page, name: string) {
  await openTab(page, "Calendar");
  await getButton(page, "Change place").click();
  await getField(page, "Search for a city or town").fill(name);
  await page.getByRole("radio", { name }).first().click();
}

test("a new user counts one mala by tap and one by earbud while locked", async ({ page }) => {
  await openApp(page, "/");
  await getButton(page, "Create your first mantra").click();
  await getField(page, "Name").fill("ॐ नमः शिवाय");
  await page.getByRole("radio", { name: "27" }).click();
  await getButton(page, "Save").click();
  await getButton(page, "Start japa").click();
  await tapSurface(page, 27);
  await toggleCondition(page, "Locked");
  await pressKey(page, "m", 27);
  await getButton(page, "Unlock").click();
  await expect(page.getByTestId("mala-count")).toHaveText("2");
  await getButton(page, "End").click();
  await expect(page.getByTestId("today-total")).toHaveText("54");
});

test.describe("in New Jersey", () => {
  test.use({ locale: "en-US", timezoneId: "America/New_York" });
  test.beforeEach(({ page }) => openAtTime(page, "/", "2027-02-15T06:00:00-05:00"));

  test("16 malas on earbuds meet the daily goal", async ({ page }) => {
    test.slow();
    await getButton(page, "Create your first mantra").click();
    await getButton(page, "Hare Krishna").click();
    await getField(page, "Daily goal in malas").fill("16");
    await getButton(page, "Save").click();
    await getButton(page, "Start japa").click();
    await getButton(page, "Screen off").click();
    await toggleCondition(page, "Locked");
    await pressKey(page, "m", 16 * 108);

    await page.goto("/");
    await expect(getVisibleText(page, "16 of 16 malas")).toBeVisible();
    await expect(getVisibleText(page, "1,728 · 16 malas")).toBeVisible();
  });

  test("a reminder follows the ISKCON fast, a day after the Smarta one", async ({ page }) => {
    await chooseCity(page, "Edison");
    await openTab(page, "Settings");
    await page.getByRole("switch", { name: "Reminders" }).click();
    await expect(page.getByText("Today at 7:00 pm, ahead of Jaya Ekadashi")).toBeVisible();

    await getButton(page, /^Tradition/).click();
    await page.getByRole("radio", { name: /^ISKCON/ }).click();
    await runInSimulator(page, (drawer) =>
      expect(drawer.getByRole("button", { name: "Tomorrow: Jaya Ekadashi" })).toContainText(
        "Tue 16 Feb 2027, 19:00",
      ),
    );
  });
});

test("a vow and a morning routine in Pune move to a new phone", async ({ page }) => {
  await openApp(page, "/");
  await getButton(page, "Create your first mantra").click();
  await getButton(page, "Gayatri").click();
  await getButton(page, "Start a vow").click();
  await expect(page.getByRole("heading", { name: "New vow" })).toBeVisible();
  await page.getByRole("radio", { name: "Custom" }).click();
  await getField(page, "Repetitions in all").fill("24,00,000");
  await getField(page, "Already counted").fill("6,00,000");
  await getButton(page, "Save").click();

  await getButton(page, "Routines").click();
  await getButton(page, "Create a routine").click();
  await getField(page, "Name").fill("Morning");
  await getButton(page, "Add a step").click();
  await getButton(page, "Gayatri").click();
  await getButton(page, "Save").click();
  await getButton(page, "Start Morning").click();
  await pressKey(page, "m", 108);
  await getButton(page, "Done").click();
  await chooseCity(page, "Pune");

  await moveToNewPhone(page);
  await expect(page.getByTestId("highlight")).toContainText("Pune");
  await getButton(page, /6L of 24L/).click();
  await expect(page.getByText("6,00,108 counted · 17,99,892 to go")).toBeVisible();
  await openTab(page, "Today");
  await getButton(page, "Routines").click();
  await expect(getButton(page, "Start Morning")).toBeVisible();
});
