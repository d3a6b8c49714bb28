import { buildBackup, buildDailySessions } from "@/test-utils/seed";
import { TODAY } from "@/test-utils/time";

import { openApp, openTab, pressKey } from "./support/app";
import { expect, test } from "./support/fixtures";
import { runInSimulator } from "./support/simulator";

test("acceptance 8: 125000 reads 1.25L, then 125K", async ({ page }) => {
  await openApp(
    page,
    "/",
    buildBackup({
      sessions: buildDailySessions(TODAY, 1, 125_000),
      settings: { numberFormat: "indian" },
    }),
  );
  await expect(page.getByTestId("today-total")).toHaveText("1.25L");
  await openTab(page, "Settings");
  await page.getByRole("radio", { name: "International" }).click();
  await openTab(page, "Today");
  await expect(page.getByTestId("today-total")).toHaveText("125K");
});

test("Test your buttons shows presses without counting them", async ({ page }) => {
  await openApp(page, "/settings/buttons", buildBackup());
  for (const key of ["m", "ArrowUp", "Enter"]) await pressKey(page, key);
  await expect(page.getByTestId("test-press-count")).toHaveText("3");
  await openTab(page, "Today");
  await expect(page.getByTestId("today-total")).toHaveText("0");
});

test("the widget asks for a mantra and then counts it", async ({ page }) => {
  const tapWidget = () => runInSimulator(page, (drawer) => drawer.getByTestId("widget").click());
  await openApp(page, "/", buildBackup());
  await tapWidget();
  await page.getByRole("radio", { name: "Gayatri" }).click();
  await openTab(page, "Today");
  await tapWidget();
  await expect(page.getByTestId("today-total")).toHaveText("1");
});
