import { strToU8, unzipSync } from "fflate";
import { readFileSync } from "node:fs";

import { createBackup, readBackup, restoreBackup } from "@/services/backup";
import { addPresses, getDayTotal, launchApp, launchCounter, relaunchApp } from "@/test-utils/app";
import { exportBytes, launchWithEverything, readUserData, restoreBytes } from "@/test-utils/backup";
import { buildBackup } from "@/test-utils/seed";
import { NOW } from "@/test-utils/time";

test("export shares one dated zip with backup.json and the recordings", async () => {
  const app = await launchWithEverything();
  const entryNames = Object.keys(unzipSync(await exportBytes(app)));
  expect(app.device.sharedFiles.map(({ name }) => name)).toEqual(["smarani-2027-01-07.zip"]);
  expect(entryNames).toEqual(["backup.json", expect.stringMatching(/^recordings\/.+\.m4a$/)]);
});

test("export records its time", async () => {
  const app = launchApp();
  await exportBytes(app);
  expect(app.database.store.getState().settings.lastExportAt).toBe(NOW.toISOString());
});

test("a backup includes presses that could not be saved", () => {
  const app = launchCounter();
  app.device.disk.remainingWrites = 0;
  addPresses(app, 3);
  expect(createBackup(app)).toMatchObject({
    sessions: [{ count: 3 }],
    dailyTotals: [{ count: 3 }],
  });
});

test("a new phone in another time zone gets everything back", async () => {
  const source = await launchWithEverything();
  const bytes = await exportBytes(source);
  setTimeZone("America/Los_Angeles");
  const destination = launchApp();
  await restoreBytes(destination, bytes);
  expect(await readUserData(relaunchApp(destination))).toEqual(await readUserData(source));
});

test("restore ends counting and drops the replaced presses", async () => {
  const app = launchCounter();
  addPresses(app, 5);
  await restoreBytes(app, strToU8(JSON.stringify(buildBackup())));
  addPresses(app, 1);
  expect(getDayTotal(relaunchApp(app))).toBe(0);
});

test("a failure at each write of a restore leaves the old data or the new", async () => {
  const source = await launchWithEverything("new recording");
  const bytes = await exportBytes(source);
  const newData = await readUserData(source);
  const original = await launchWithEverything("old recording");
  const oldData = await readUserData(original);
  const outcomes = new Set<string>();

  for (let writeCount = 0, hasSpareWrites = false; !hasSpareWrites; writeCount++) {
    const app = relaunchApp(original);
    const validated = await readBackup(app.device, app.device.createUri(bytes));
    app.device.disk.remainingWrites = writeCount;
    const [{ status }] = await Promise.allSettled([restoreBackup(app, validated)]);

    const expected = status === "fulfilled" ? newData : oldData;
    expect(await readUserData(app)).toEqual(expected);
    expect(await readUserData(relaunchApp(app))).toEqual(expected);
    outcomes.add(status);
    hasSpareWrites = app.device.disk.remainingWrites > 0;
  }
  expect([...outcomes]).toEqual(["rejected", "fulfilled"]);
});

describe("the frozen version 1 fixtures", () => {
  const readFixture = (name: string) => readFileSync(`test-utils/fixtures/v1/${name}`);
  const readExpectedData = () => JSON.parse(readFixture("expected.json").toString());

  test("the store opens whole", async () => {
    const app = launchApp({ storage: JSON.parse(readFixture("store.json").toString()) });
    expect((await readUserData(app)).backup).toMatchObject(readExpectedData().backup);
  });

  test("the backup restores whole", async () => {
    const app = launchApp();
    await restoreBytes(app, readFixture("backup.zip"));
    expect(await readUserData(app)).toMatchObject(readExpectedData());
  });
});
