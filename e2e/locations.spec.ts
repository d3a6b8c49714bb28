import { openAtTime } from "./support/calendar";
import { expect, test } from "./support/fixtures";
import { toggleCondition } from "./support/simulator";

test("a city found by its old name is kept across a restart", async ({ page }) => {
  await openAtTime(page, "/calendar");
  await page.getByRole("button", { name: "New Delhi, change place" }).click();
  await page.getByLabel("Search for a city or town").fill("bombay");
  await page.getByRole("radio", { name: /^Mumbai/ }).click();
  await expect(page).toHaveURL(/calendar/);
  await page.reload();
  await expect(page.getByRole("button", { name: "Mumbai, change place" })).toBeVisible();
  await expect(page.getByText("Are you in")).toBeHidden();
});

test("a city that cannot be saved leaves the picker open", async ({ page }) => {
  await openAtTime(page, "/edit/location");
  await toggleCondition(page, "Storage full");
  await page.getByRole("radio", { name: "Chennai" }).click();
  await expect(page.getByText("Not saved")).toBeVisible();
  await expect(page.getByRole("radio", { name: "New Delhi" })).toBeChecked();
});

test("coordinates are saved once their error is corrected", async ({ page }) => {
  await openAtTime(page, "/calendar");
  await page.getByRole("button", { name: "Change place", exact: true }).click();
  await page.getByRole("button", { name: "Enter coordinates" }).click();
  await page.getByLabel("Latitude").fill("40,52");
  await page.getByLabel("Longitude").fill("74.41");
  await page.getByLabel("Time zone").fill("new york");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("west needs W or a minus sign")).toBeVisible();

  await page.getByLabel("Longitude").fill("74.41° W");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(
    page.getByText("Days are for 40.52° N, 74.41° W. Times are in New Delhi time."),
  ).toBeVisible();
});

test("the calendar asks again when the device's zone changes", async ({
  page,
  browser,
  baseURL,
}) => {
  await openAtTime(page, "/calendar");
  await page.getByRole("button", { name: "Yes" }).click();
  const storageState = await page.context().storageState();
  const londonPage = await browser.newPage({ baseURL, storageState, timezoneId: "Europe/London" });
  await openAtTime(londonPage, "/calendar");
  await expect(londonPage.getByText("Are you still in New Delhi?")).toBeVisible();
  await londonPage.close();
});

test.describe("on a device in Toronto", () => {
  test.use({ timezoneId: "America/Toronto" });

  test("the calendar suggests Toronto", async ({ page }) => {
    await openAtTime(page, "/calendar");
    await expect(page.getByText("Are you in Toronto?")).toBeVisible();
  });
});
