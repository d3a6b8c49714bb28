import type { Page } from "@playwright/test";

import type { Mantra } from "@/services/database";
import { buildBackup, buildMantra } from "@/test-utils/seed";

import { getButton, getField, getVisibleText, openApp, pressKey, tapSurface } from "./support/app";
import { expect, test } from "./support/fixtures";
import { toggleCondition } from "./support/simulator";

async function openCounter(page: Page, fields?: Partial<Mantra>) {
  await openApp(page, "/", buildBackup({ mantras: [buildMantra(fields)] }));
  await getButton(page, "Start japa").click();
  await expect(page.getByText("Earbuds ready")).toBeVisible();
}

const getSessionTotal = (page: Page) => page.getByTestId("session-total");

test("acceptance 1: a fresh install shows zeros and the first-run prompt", async ({ page }) => {
  await openApp(page, "/");
  await expect(page.getByTestId("today-total")).toHaveText("0");
  await expect(page.getByTestId("streak")).toHaveText("0");
  await expect(getButton(page, "Create your first mantra")).toBeVisible();
});

test("acceptance 2: the 108th tap reaches the sumeru and glows", async ({ page }) => {
  await openCounter(page);
  const currentBead = page.getByTestId("current-bead");
  const getBeadX = async () => Math.round((await currentBead.boundingBox())!.x);
  const sumeruX = await getBeadX();
  await tapSurface(page, 107);
  await expect.poll(getBeadX).toBeLessThan(sumeruX);
  await expect(page.getByTestId("mala-glow")).toHaveCSS("opacity", "0");

  await tapSurface(page);
  await expect(page.getByTestId("mala-glow")).not.toHaveCSS("opacity", "0");
  await expect(page.getByTestId("bead-position")).toHaveText("0");
  await expect(page.getByTestId("mala-count")).toHaveText("1");
  await expect.poll(getBeadX).toBe(sumeruX);
});

test("acceptance 3: one volume press of step 108 completes a mala", async ({ page }) => {
  await openCounter(page, { pressStep: 108 });
  await pressKey(page, "ArrowUp");
  await expect(getSessionTotal(page)).toHaveText("108");
  await expect(page.getByTestId("mala-count")).toHaveText("1");
});

test("acceptance 4: five earbud presses count while locked", async ({ page }) => {
  await openCounter(page);
  await getButton(page, "Screen off").click();
  await toggleCondition(page, "Locked");
  await pressKey(page, "m", 5);
  await expect(page.getByTestId("lock-screen")).toContainText("5 counted");
  await getButton(page, "Unlock").click();
  await expect(getSessionTotal(page)).toHaveText("5");
});

test("acceptance 5: undo takes back a press of 27", async ({ page }) => {
  await openCounter(page, { pressStep: 27 });
  await tapSurface(page);
  await expect(getSessionTotal(page)).toHaveText("27");
  await getButton(page, "Undo").click();
  await expect(getSessionTotal(page)).toHaveText("0");
});

test("after a kill, Today shows the count and resumes at its bead", async ({ page }) => {
  await openCounter(page, { pressStep: 57 });
  await tapSurface(page);
  await page.goto("/");
  await expect(page.getByTestId("today-total")).toHaveText("57");
  await getButton(page, "Resume at bead 57").click();
  await expect(page.getByTestId("bead-position")).toHaveText("57");
});

for (const [name, leaveCounter] of [
  ["End", (page: Page) => getButton(page, "End").click()],
  ["Back", (page: Page) => page.goBack()],
] as const) {
  test(`${name} saves the session and stops counting`, async ({ page }) => {
    await openCounter(page);
    await tapSurface(page, 3);
    await leaveCounter(page);
    await expect(getButton(page, "Start japa")).toBeVisible();
    await pressKey(page, "m");
    await expect(page.getByTestId("today-total")).toHaveText("3");
  });
}

test("a touch on a control never counts, even a disabled one", async ({ page }) => {
  await openCounter(page);
  await getButton(page, "Undo").click({ force: true });
  await getButton(page, "Pause").click();
  await getButton(page, "Resume").click();
  await expect(getSessionTotal(page)).toHaveText("0");
});

test("a held finger counts once", async ({ page }) => {
  await openCounter(page);
  await page.getByTestId("counter-surface").click({ delay: 1500 });
  await expect(getSessionTotal(page)).toHaveText("1");
});

test("two fingers at once count once", async ({ page, context }) => {
  await openCounter(page);
  const session = await context.newCDPSession(page);
  const touchPoints = [100, 250].map((x, id) => ({ id, x, y: 400 }));
  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints });
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await expect(getSessionTotal(page)).toHaveText("1");
});

test("Enter and Space count although Undo was touched last", async ({ page }) => {
  await openCounter(page);
  await tapSurface(page, 2);
  await getButton(page, "Undo").click();
  await pressKey(page, "Enter");
  await pressKey(page, "Space");
  await expect(getSessionTotal(page)).toHaveText("3");
});

test("Enter activates a control that the user tabbed to", async ({ page }) => {
  await openCounter(page);
  await tapSurface(page, 2);
  await getButton(page, "Undo").click();
  await pressKey(page, "Tab");
  await pressKey(page, "Enter");
  await expect(getButton(page, "Resume")).toBeVisible();
});

test("screen-off mode ignores a touch and is left by holding", async ({ page }) => {
  await openCounter(page);
  await getButton(page, "Screen off").click();
  await getButton(page, "Leave screen-off mode").click();
  await getButton(page, "Leave screen-off mode").click({ delay: 1800 });
  await expect(page.getByTestId("bead-position")).toHaveText("0");
});

test("auto pace stops at the end of the mala", async ({ page }) => {
  await openCounter(page, { malaSize: 3 });
  await getButton(page, "Auto").click();
  await getField(page, "Seconds between counts").fill("0.5");
  await getButton(page, "Start").click();
  await expect(page.getByText("Mala complete")).toBeVisible();
  await page.clock.runFor(2000);
  await expect(getSessionTotal(page)).toHaveText("3");
});

test("a full disk shows a banner until a retry saves the count", async ({ page }) => {
  await openCounter(page);
  await toggleCondition(page, "Storage full");
  await tapSurface(page, 2);
  await expect(page.getByTestId("toast")).toContainText("Storage is full");
  await toggleCondition(page, "Storage full");
  await getButton(page, "Retry").click();
  await expect(getVisibleText(page, "not saved yet")).toHaveCount(0);
  await page.reload();
  await expect(getSessionTotal(page)).toHaveText("2");
});

test("taps count when the media session cannot start", async ({ page }) => {
  await openApp(page, "/", buildBackup());
  await toggleCondition(page, "Block the media session");
  await getButton(page, "Start japa").click();
  await expect(page.getByText("could not start")).toBeVisible();
  await tapSurface(page);
  await expect(getSessionTotal(page)).toHaveText("1");
});

test("in landscape the ring is left of the totals", async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openCounter(page);
  expect((await page.getByTestId("bead-position").boundingBox())!.x).toBeLessThan(590);
  expect((await getSessionTotal(page).boundingBox())!.x).toBeGreaterThan(590);
});
