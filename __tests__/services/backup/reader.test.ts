import { strToU8, zipSync } from "fflate";

import { readBackup, type Backup } from "@/services/backup";
import { correctSession } from "@/services/history";
import { getDayTotal, launchApp, listSessions } from "@/test-utils/app";
import { readUserData, restoreBytes } from "@/test-utils/backup";
import { buildBackup, buildDailySessions, buildMantra, buildVow } from "@/test-utils/seed";
import { TODAY, YESTERDAY } from "@/test-utils/time";

const BACKUP = buildBackup({
  mantras: [buildMantra({ audioPath: "clip.m4a" })],
  sessions: buildDailySessions(TODAY, 40, 108),
});
const JSON_TEXT = JSON.stringify(BACKUP);
const [SESSION] = BACKUP.sessions;

const toZip = (entries: Record<string, string>) =>
  zipSync(Object.fromEntries(Object.entries(entries).map(([name, text]) => [name, strToU8(text)])));
const toJson = (fields: Partial<Record<keyof Backup | "extra", unknown>>) =>
  strToU8(JSON.stringify({ ...BACKUP, ...fields }));

function readBytes(bytes: Uint8Array, app = launchApp()) {
  return readBackup(app.device, app.device.createUri(bytes));
}

test.each([
  ["bare JSON", strToU8(JSON_TEXT)],
  [
    "pretty-printed JSON with CRLF",
    strToU8(JSON.stringify(BACKUP, null, 2).replaceAll("\n", "\r\n")),
  ],
  ["JSON with a BOM", strToU8(`\uFEFF${JSON_TEXT}`)],
  ["unknown keys", toJson({ extra: 1, mantras: [{ ...BACKUP.mantras[0], colour: "red" }] })],
  ["a zip", toZip({ "backup.json": JSON_TEXT })],
  [
    "a zip with macOS metadata",
    toZip({ "__MACOSX/backup.json": "x", "._backup.json": "x", "backup.json": JSON_TEXT }),
  ],
])("reads %s", async (_name, bytes) => {
  expect((await readBytes(bytes)).backup).toEqual(BACKUP);
});

test("finds the recordings of a backup zipped again inside a directory", async () => {
  const app = launchApp();
  await restoreBytes(
    app,
    toZip({ "My backup/backup.json": JSON_TEXT, "My backup/recordings/clip.m4a": "voice" }),
  );
  expect((await readUserData(app)).recordings).toEqual(["voice"]);
});

test("counts a missing recording", async () => {
  expect((await readBytes(toZip({ "backup.json": JSON_TEXT }))).missingRecordingCount).toBe(1);
});

test.each([
  ["an empty file", strToU8(""), "The file is empty."],
  ["truncated JSON", strToU8(JSON_TEXT.slice(0, 500)), "cut short"],
  ["a truncated zip", toZip({ "backup.json": JSON_TEXT }).slice(0, 300), "cut short"],
  ["another app's JSON", strToU8('{"habits":[]}'), "not a Smarani backup"],
  ["another app's zip", toZip({ "data.csv": "a,b" }), "holds no backup.json"],
  ["an image", new Uint8Array([0xff, 0xd8, 0xff, 0xe0]), "not a Smarani backup"],
  [
    "two backups in one zip",
    toZip({ "a/backup.json": JSON_TEXT, "b/backup.json": JSON_TEXT }),
    "more than one backup",
  ],
  ["only a version", strToU8('{"schemaVersion":1}'), "“mantras” is missing"],
  ["a newer version", toJson({ schemaVersion: 2 }), "Update the app"],
  [
    "a negative count",
    toJson({ sessions: [{ ...SESSION, count: -1 }] }),
    "In session 1, “count” is negative.",
  ],
  [
    "an impossible date",
    toJson({ dailyTotals: [{ ...BACKUP.dailyTotals[0], date: "2027-02-30" }] }),
    "“date” is not a possible date",
  ],
  ["duplicate ids", toJson({ sessions: [SESSION, SESSION] }), "Two sessions have the same id"],
  [
    "a total that contradicts its mantras",
    toJson({ dailyTotals: [{ ...BACKUP.dailyTotals[0], count: 5 }] }),
    "does not match the sum",
  ],
])("rejects %s with its cause", async (_name, bytes, expectedReason) => {
  await expect(readBytes(bytes)).rejects.toMatchObject({
    reason: expect.stringContaining(expectedReason),
  });
});

test("refuses an archive past the size limit before unpacking", async () => {
  const app = launchApp();
  jest.spyOn(app.device.archives, "listEntries").mockResolvedValue([
    { name: "backup.json", size: 1 },
    { name: "clip.m4a", size: 500_000_000 },
  ]);
  const extract = jest.spyOn(app.device.archives, "extract");
  await expect(readBytes(strToU8("PK"), app)).rejects.toThrow("limit of 500 MB");
  expect(extract).not.toHaveBeenCalled();
});

test.each(["../../clip.m4a", "/etc/clip.m4a", "..\\..\\clip.m4a", ".."])(
  "writes nothing outside its directories for the name %j",
  async (name) => {
    const app = launchApp();
    const json = JSON.stringify({ ...BACKUP, mantras: [buildMantra({ audioPath: name })] });
    await restoreBytes(app, toZip({ "backup.json": json, [name]: "outside" }));
    expect([...app.device.fileContents.keys()]).toEqual([
      "cache/import/picked.zip",
      "cache/import/unpacked/backup.json",
    ]);
  },
);

describe("a file without the optional fields", () => {
  async function restoreMinimalBackup() {
    const optionalFields = [
      "badges",
      "dayCounts",
      "dailyGoalMalas",
      "alreadyCounted",
      "abandonedAt",
      "closingCount",
      "bell",
      "tradition",
    ];
    const vows = [buildVow({ status: "abandoned", startDate: YESTERDAY })];
    const json = JSON.stringify({ ...BACKUP, vows }, (key, value) =>
      optionalFields.includes(key) ? undefined : value,
    );
    const app = launchApp();
    await restoreBytes(app, strToU8(json));
    return app;
  }

  test("gets the badges that its totals earn", async () => {
    const { database } = await restoreMinimalBackup();
    expect(database.store.getState().badges).toEqual({ 40: { days: 40, awardedOn: TODAY } });
  });

  test("closes an abandoned vow at the export", async () => {
    const { database } = await restoreMinimalBackup();
    expect(database.store.getState().vows.vow).toMatchObject({
      abandonedAt: TODAY,
      closingCount: 216,
    });
  });

  test("corrects the day that the totals name, in any time zone", async () => {
    setTimeZone("America/New_York");
    const app = await restoreMinimalBackup();
    correctSession(
      app,
      listSessions(app).find(({ id }) => id === TODAY)!,
      100,
    );
    expect([getDayTotal(app, YESTERDAY), getDayTotal(app, TODAY)]).toEqual([108, 100]);
  });
});
