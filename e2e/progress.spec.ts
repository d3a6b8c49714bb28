import { shiftDay } from "@/services/dates";
import { buildBackup, buildDailySessions, buildVow } from "@/test-utils/seed";
import { TODAY, YESTERDAY } from "@/test-utils/time";

import { getButton, getField, getVisibleText, openApp, openTab, tapSurface } from "./support/app";
import { expect, test } from "./support/fixtures";

test("acceptance 6: 20,000 of one lakh in 10 days projects 40 more", async ({ page }) => {
  const vows = [buildVow({ startDate: shiftDay(TODAY, -10) })];
  await openApp(
    page,
    "/",
    buildBackup({ vows, sessions: buildDailySessions(YESTERDAY, 10, 2000) }),
  );
  await getButton(page, /20,000 of 1L/).click();
  await expect(page.getByTestId("vow-rate")).toHaveText("2,000");
  await expect(page.getByTestId("vow-finish")).toHaveText("16 Feb 2027");
  await expect(page.getByText("in 40 days", { exact: true })).toBeVisible();
});

test("acceptance 7: the 40th day awards Mandala", async ({ page }) => {
  await openApp(page, "/", buildBackup({ sessions: buildDailySessions(YESTERDAY, 39, 108) }));
  await getButton(page, "Start japa").click();
  await tapSurface(page);
  await getButton(page, "End").click();
  await expect(page.getByTestId("streak")).toHaveText("40");
  await getButton(page, /^Mandala badge awarded/).click();
  await expect(
    page.getByRole("img", { name: "Mandala, 40 days, awarded 7 Jan 2027" }),
  ).toBeVisible();
});

test("fulfilling a vow does not interrupt counting", async ({ page }) => {
  await openApp(page, "/counter/mantra", buildBackup({ vows: [buildVow({ target: 2 })] }));
  await tapSurface(page, 3);
  await expect(getVisibleText(page, "Vow fulfilled")).toBeVisible();
  await expect(page.getByTestId("session-total")).toHaveText("3");
  await getButton(page, "End").click();
  await expect(page.getByText("Your vow is fulfilled")).toBeVisible();
});

test("a future vow says when it starts", async ({ page }) => {
  await openApp(page, "/", buildBackup({ vows: [buildVow({ startDate: shiftDay(TODAY, 3) })] }));
  await expect(page.getByText("Starts in 3 days")).toBeVisible();
});

for (const [action, expectedText] of [
  ["Abandon", "Abandoned on 7 Jan 2027"],
  ["Delete", "No vows yet"],
]) {
  test(`${action} vow takes effect after confirmation`, async ({ page }) => {
    await openApp(page, "/practice/vows/vow", buildBackup({ vows: [buildVow()] }));
    await getButton(page, `${action} vow`).click();
    await getButton(page, action).click();
    await expect(getVisibleText(page, expectedText)).toBeVisible();
  });
}

test("16 malas added for yesterday appear in History", async ({ page }) => {
  await openApp(page, "/practice/history", buildBackup());
  await getButton(page, "Add past practice").click();
  await page.getByLabel("Date").fill(YESTERDAY);
  await getField(page, "How many").fill("16");
  await getButton(page, "Save").click();
  await expect(page.getByRole("heading", { name: "Yesterday · 1,728" })).toBeVisible();
});

test("Today follows a corrected session", async ({ page }) => {
  await openApp(page, "/", buildBackup({ sessions: buildDailySessions(TODAY, 1, 108) }));
  await openTab(page, "Practice");
  await getButton(page, /^History/).click();
  await getButton(page, /^Gayatri/).click();
  await getField(page, "Repetitions").fill("216");
  await getButton(page, "Save").click();
  await openTab(page, "Today");
  await expect(page.getByTestId("today-total")).toHaveText("216");
});

test("History scrolls back to the first session", async ({ page }) => {
  await openApp(
    page,
    "/practice/history",
    buildBackup({ sessions: buildDailySessions(TODAY, 100, 108) }),
  );
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByText("Wednesday, 30 September 2026")).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test("tapping a day of the heat map shows its count", async ({ page }) => {
  await openApp(
    page,
    "/insights",
    buildBackup({ sessions: buildDailySessions("2026-12-30", 1, 324) }),
  );
  // The middle of a week that starts on Sunday is Wednesday.
  await getButton(page, /^Week of 27 Dec 2026/).click();
  await expect(page.getByTestId("heat-map-selection")).toHaveText("Wednesday, 30 December 2026324");
});
