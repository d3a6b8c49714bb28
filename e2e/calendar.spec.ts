import { AxeBuilder } from "@axe-core/playwright";

import { getSelectedDay, openAtTime } from "./support/calendar";
import { expect, test } from "./support/fixtures";

test("acceptance 9: January 2028 has no calendar data", async ({ page }) => {
  await openAtTime(page, "/calendar?day=2027-12-31");
  await expect(page.getByTestId("day-details")).toBeVisible();
  await page.getByRole("button", { name: "Next month" }).click();
  await expect(page.getByRole("heading", { name: "January 2028", exact: true })).toBeVisible();
  await expect(page.getByText("Calendar data not available for this date")).toBeVisible();
});

test("an Ekadashi shows its window, practice and parana", async ({ page }) => {
  await openAtTime(page, "/calendar");
  await page.getByRole("radio", { name: "Monday, 18 January. Pausha Putrada Ekadashi" }).click();
  await expect(page.getByTestId("ekadashi-2027-01-18")).toContainText(
    /Fast on this day.*chant Vishnu.*Mon 10:26\sam – Tue 7:49\sam.*Tue 1:35\spm – 3:42\spm/,
  );
});

test("changing the tradition moves the fast", async ({ page }) => {
  await openAtTime(page, "/calendar?day=2027-01-18");
  await page.getByRole("button", { name: "Tradition" }).click();
  await page.getByRole("radio", { name: /^Vaishnava/ }).click();
  await expect(page.getByTestId("ekadashi-2027-01-19")).toContainText(
    "Observed on Tuesday, 19 January",
  );
  await expect(page.getByText("Fast on this day")).toBeHidden();
});

test("a swipe changes the month", async ({ page }) => {
  await openAtTime(page, "/calendar");
  const { x, y } = (await getSelectedDay(page).boundingBox())!;
  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x - 160, y + 20, { steps: 10 });
  await page.mouse.up();
  await expect(getSelectedDay(page)).toHaveAccessibleName(/^Monday, 1 February/);
});

test("Go to today returns from another month", async ({ page }) => {
  await openAtTime(page, "/calendar?day=2026-05-20");
  await page.getByRole("button", { name: "Go to today" }).click();
  await expect(getSelectedDay(page)).toHaveAccessibleName("Today, Friday, 8 January");
});

test("a link to an impossible date opens today", async ({ page }) => {
  await openAtTime(page, "/calendar?day=2027-02-30");
  await expect(getSelectedDay(page)).toHaveAccessibleName(/^Today/);
});

test("a day from the rest of the month scrolls into view", async ({ page }) => {
  await openAtTime(page, "/calendar");
  await page.getByRole("button", { name: "Pausha Purnima" }).click();
  await expect(page.getByTestId("purnima-2027-01-22")).toBeInViewport({ ratio: 1 });
});

test("the highlight opens today, whichever day the calendar showed", async ({ page }) => {
  await openAtTime(page, "/calendar?day=2027-06-01", "2027-01-07T06:00:00+05:30");
  await page.getByRole("tab", { name: "Today" }).click();
  await expect(page.getByTestId("highlight")).toContainText("Until 1:53 am tomorrow · New Delhi");
  await page.getByTestId("highlight").click();
  await expect(getSelectedDay(page)).toHaveAccessibleName(
    "Today, Thursday, 7 January. Pausha Amavasya",
  );
});

for (const colorScheme of ["light", "dark"] as const) {
  for (const path of [
    "/calendar?day=2027-01-18",
    "/edit/location",
    "/edit/coordinates",
    "/settings/reminders",
  ]) {
    test(`${path} has no serious accessibility fault in ${colorScheme}`, async ({ page }) => {
      await page.emulateMedia({ colorScheme });
      await openAtTime(page, path);
      await expect(page.getByRole("heading").first()).toBeVisible();
      const { violations } = await new AxeBuilder({ page }).analyze();
      expect(
        violations.filter(({ impact }) => impact === "serious" || impact === "critical"),
      ).toEqual([]);
    });
  }
}
