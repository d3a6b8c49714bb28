import { deleteMantra, saveMantra } from "@/services/mantras";
import {
  addMantra,
  addRecording,
  launchApp,
  MANTRA_DRAFT,
  relaunchApp,
  type App,
} from "@/test-utils/app";

async function listStoredNames({ device }: App) {
  await jest.advanceTimersByTimeAsync(0);
  return [...device.fileContents.keys()].map((path) => path.split("/").at(-1));
}

async function launchWithRecording() {
  const app = launchApp();
  const audioPath = await addRecording(app, "old");
  const mantraId = addMantra(app, { audioPath });
  await app.recordings.releaseDrafts();
  return { app, audioPath, mantraId };
}

test("a cancelled re-recording keeps only the old clip", async () => {
  const { app, audioPath } = await launchWithRecording();
  await addRecording(app, "new");
  await app.recordings.releaseDrafts();
  expect(await listStoredNames(app)).toEqual([audioPath]);
});

test("a saved re-recording keeps only the new clip", async () => {
  const { app, mantraId } = await launchWithRecording();
  const audioPath = await addRecording(app, "new");
  saveMantra(app, { ...MANTRA_DRAFT, audioPath }, mantraId);
  expect(await listStoredNames(app)).toEqual([audioPath]);
});

test("a draft left by a kill is removed at launch", async () => {
  const { app, audioPath } = await launchWithRecording();
  await addRecording(app, "new");
  expect(await listStoredNames(relaunchApp(app))).toEqual([audioPath]);
});

test("deleting a mantra erases its recording", async () => {
  const { app, mantraId } = await launchWithRecording();
  deleteMantra(app, mantraId);
  expect(await listStoredNames(app)).toEqual([]);
});

test("a damaged mantra record does not erase its recording", async () => {
  const { app, mantraId, audioPath } = await launchWithRecording();
  app.device.storage.history.set(`g1/mantras/${mantraId}`, "{");
  expect(await listStoredNames(relaunchApp(app))).toEqual([audioPath]);
});
