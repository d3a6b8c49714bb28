import { NewerFormatError } from "@/services/database";
import { addPresses, getDayTotal, launchApp, launchCounter, relaunchApp } from "@/test-utils/app";
import { dumpStorage } from "@/test-utils/memory-storage";

const DAMAGED_TEXT = '{"cut off';

async function relaunchWithDamagedKey(key: string) {
  const app = launchCounter();
  addPresses(app, 5);
  app.counting.endSession();
  app.device.storage.history.set(key, DAMAGED_TEXT);
  const relaunched = relaunchApp(app);
  relaunched.database.getSessions("2027-01");
  await Promise.resolve();
  return relaunched;
}

describe.each([
  "g1/settings",
  "g1/totals/2027-01",
  "g1/sessions/2027-01",
  "g1/vows/a",
  "transaction",
])("a damaged %s", (key) => {
  test("is reported", async () => {
    const { database } = await relaunchWithDamagedKey(key);
    expect(database.quarantine.store.getState().recordKeys).toEqual([key.replace("g1/", "")]);
  });

  test("keeps its text after the user dismisses the report", async () => {
    const app = await relaunchWithDamagedKey(key);
    app.database.quarantine.acknowledgeRecords();
    expect(Object.values(dumpStorage(app.device.storage).history)).toContain(DAMAGED_TEXT);
  });

  test("loses no count", async () => {
    expect(getDayTotal(await relaunchWithDamagedKey(key))).toBe(5);
  });
});

test.each([0, 1, 2, 3, 4, 5])(
  "damaged totals are rebuilt even if the app is killed after %d writes",
  (remainingWrites) => {
    const app = launchCounter();
    addPresses(app, 5);
    app.counting.endSession();
    app.device.storage.history.set("g1/totals/2027-01", DAMAGED_TEXT);
    const interrupted = launchApp({ storage: dumpStorage(app.device.storage), remainingWrites });
    expect(getDayTotal(relaunchApp(interrupted))).toBe(5);
  },
);

test("a damaged press leaves the other presses", () => {
  const app = launchCounter();
  addPresses(app, 5);
  app.device.storage.journal.set("g1/2", DAMAGED_TEXT);
  expect(getDayTotal(relaunchApp(app))).toBe(4);
});

test("a lost manifest loses no data", () => {
  const app = launchCounter();
  app.device.storage.history.remove("g1/manifest");
  expect(relaunchApp(app).database.store.getState().mantras).toHaveProperty([app.mantraId]);
});

test("a store from a newer release is refused", () => {
  const storage = { journal: {}, history: { "g1/manifest": '{"formatVersion":2}' } };
  expect(() => launchApp({ storage })).toThrow(NewerFormatError);
});
