import { buildBackup, buildMantra, buildReading } from "@/test-utils/seed";

import { getButton, getField, getVisibleText, openApp, pressKey } from "./support/app";
import { expect, test } from "./support/fixtures";
import { toggleCondition } from "./support/simulator";

const BACKUP = buildBackup({
  mantras: [buildMantra(), buildMantra({ id: "second", name: "Sri Rama" })],
  readings: [buildReading()],
  routines: [
    {
      id: "routine",
      name: "Morning",
      steps: [
        { kind: "mantra", refId: "mantra", target: 3 },
        { kind: "mantra", refId: "second", target: 4 },
        { kind: "reading", refId: "reading", target: 1 },
      ],
    },
  ],
});

test("a mixed routine finishes across a lock and a reload", async ({ page }) => {
  await openApp(page, "/", BACKUP);
  await getButton(page, "Routines").click();
  await getButton(page, "Start Morning").click();
  await expect(page.getByText("Next: Sri Rama")).toBeVisible();
  await toggleCondition(page, "Locked");
  await pressKey(page, "m", 5);

  await page.reload();
  await expect(page.getByText("Step 2 of 3")).toBeVisible();
  await pressKey(page, "m", 2);
  await getButton(page, "Mark as read").click();
  await expect(page.getByText("7 repetitions in all")).toBeVisible();
  await getButton(page, "Done").click();
  await expect(page.getByTestId("today-total")).toHaveText("7");
});

test("a routine that was left resumes from Today", async ({ page }) => {
  await openApp(page, "/practice/routines", BACKUP);
  await getButton(page, "Start Morning").click();
  await getButton(page, "Skip step").click();
  await pressKey(page, "m");
  await getButton(page, "End").click();
  await expect(page.getByTestId("today-total")).toBeVisible();
  await getButton(page, "Resume step 2").click();
  await expect(page.getByText("1 of 4")).toBeVisible();
});

test("steps are reordered by dragging", async ({ page }) => {
  await openApp(page, "/practice/routines", BACKUP);
  await getButton(page, "Edit Morning").click();
  const [dragged, displaced] = ["Gayatri", "Sri Rama"].map((hasText) =>
    page.getByTestId("step-handle").filter({ hasText }),
  );
  // The list accepts a drag once it has measured its rows and positioned them absolutely.
  await expect(
    page.locator('[style*="position: absolute"]').filter({ has: dragged }),
  ).not.toHaveCount(0);
  const { x, y } = (await displaced.boundingBox())!;
  await dragged.hover();
  await page.mouse.down();
  await page.clock.runFor(300);
  await page.mouse.move(x + 100, y + 60, { steps: 20 });
  await expect.poll(async () => (await displaced.boundingBox())!.y).toBeLessThan(y - 100);
  await page.mouse.up();
  await expect(getVisibleText(page, "1. Sri Rama")).toBeVisible();
  await getButton(page, "Save").click();
  await expect(getButton(page, "Start Morning")).toBeVisible();
  await expect(getVisibleText(page, "2. Gayatri")).toBeVisible();
});

test("a step moved by its button keeps its target", async ({ page }) => {
  await openApp(page, "/practice/routines", BACKUP);
  await getButton(page, "Edit Morning").click();
  await getButton(page, "Move Sri Rama up").click();
  await getButton(page, "Save").click();
  await getButton(page, "Start Morning").click();
  await expect(page.getByText("0 of 4")).toBeVisible();
});

test("a removed step leaves the others", async ({ page }) => {
  await openApp(page, "/practice/routines", BACKUP);
  await getButton(page, "Edit Morning").click();
  await getButton(page, "Remove Gayatri").click();
  await getButton(page, "Save").click();
  await getButton(page, "Start Morning").click();
  await expect(page.getByText("Step 1 of 2")).toBeVisible();
});

test("a routine needs a step", async ({ page }) => {
  await openApp(page, "/edit/routine");
  await getField(page, "Name").fill("Evening");
  await getButton(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText("Add at least one step");
});

test("a reading is finished and begun again", async ({ page }) => {
  await openApp(page, "/practice/readings");
  await getButton(page, "Add a reading").click();
  await getButton(page, "Bhagavad Gita").click();
  await getButton(page, "Save").click();
  await getButton(page, "Update").click();
  await getField(page, "How many chapters").fill("17");
  await getButton(page, "Save").click();
  await getButton(page, "Add 1 chapter").click();
  await getButton(page, "Begin again").click();
  await expect(page.getByText("Next: chapter 1 · 1 full reading")).toBeVisible();
});
