import {
  createMantraFormSchema,
  deleteMantra,
  getDefaultMantra,
  getMantraName,
  ONE_MALA_STEP,
  startJapa,
  toMantraFormValues,
} from "@/services/mantras";
import { addMantra, launchApp, listSessions, relaunchApp } from "@/test-utils/app";
import { buildDailySessions, buildMantra, buildVow, launchWithData } from "@/test-utils/seed";
import { TODAY } from "@/test-utils/time";
import { tryWrite } from "@/services/database";

describe("the mantra form", () => {
  const parseForm = (fields: object) =>
    createMantraFormSchema("indian").safeParse({ ...toMantraFormValues(buildMantra()), ...fields });

  test("trims the name", () => {
    expect(parseForm({ name: "  ॐ नमः शिवाय " }).data?.name).toBe("ॐ नमः शिवाय");
  });

  test("accepts every upper limit", () => {
    expect(parseForm({ name: "ॐ".repeat(80), malaSize: "1008", pressStep: "10,000" }).success).toBe(
      true,
    );
  });

  test.each([
    ["name", " "],
    ["name", "a".repeat(81)],
    ["malaSize", "0"],
    ["malaSize", "1009"],
    ["pressStep", "10001"],
    ["pressStep", "1.5"],
    ["dailyGoalMalas", "-3"],
  ])("rejects %s %j at its field", (field, value) => {
    expect(parseForm({ [field]: value }).error?.issues[0].path).toEqual([field]);
  });

  test("a one-mala step follows an edited mala size", () => {
    const values = toMantraFormValues(buildMantra({ pressStep: 108 }));
    expect(values.pressStep).toBe(ONE_MALA_STEP);
    expect(parseForm({ ...values, malaSize: "54" }).data?.pressStep).toBe(54);
  });
});

test("the default mantra is the one used last", () => {
  const app = launchApp();
  const firstId = addMantra(app);
  addMantra(app);
  startJapa(app, firstId);
  expect(getDefaultMantra(app.database.store.getState())?.id).toBe(firstId);
});

test("an archived mantra is never the default", () => {
  const app = launchApp();
  const visibleId = addMantra(app);
  addMantra(app, { archived: true });
  expect(getDefaultMantra(app.database.store.getState())?.id).toBe(visibleId);
});

describe("deleting a mantra", () => {
  const launchWithReferences = () =>
    launchWithData({
      sessions: buildDailySessions(TODAY, 1, 108),
      vows: [buildVow()],
      routines: [
        {
          id: "routine",
          name: "Morning",
          steps: [{ kind: "mantra", refId: "mantra", target: 27 }],
        },
      ],
      settings: { widgetMantraId: "mantra" },
    });

  test("keeps its sessions under the deleted name", () => {
    const app = launchWithReferences();
    deleteMantra(app, "mantra");
    const names = listSessions(app).map(({ mantraId }) =>
      getMantraName(app.database.store.getState(), mantraId),
    );
    expect(names).toEqual(["(deleted mantra)"]);
  });

  test("abandons its vows, removes its steps and clears the widget", () => {
    const app = launchWithReferences();
    deleteMantra(app, "mantra");
    expect(app.database.store.getState()).toMatchObject({
      vows: { vow: { status: "abandoned", closingCount: 108 } },
      routines: { routine: { steps: [] } },
      settings: { widgetMantraId: null },
    });
  });

  test.each([0, 1, 2, 3, 4, 5])("is atomic when %d writes land", (writeCount) => {
    const app = launchWithReferences();
    app.device.disk.remainingWrites = writeCount;
    const isDeleted = tryWrite(() => deleteMantra(app, "mantra"));
    const { mantras, vows } = relaunchApp(app).database.store.getState();
    expect(["mantra" in mantras, vows.vow.status]).toEqual(
      isDeleted ? [false, "abandoned"] : [true, "active"],
    );
  });
});
