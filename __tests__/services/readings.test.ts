import {
  beginReadingAgain,
  createReadingFormSchema,
  createReadingProgressSchema,
} from "@/services/readings";
import { buildReading, launchWithData } from "@/test-utils/seed";

test.each([
  ["add", "3", 10],
  ["add", "11", 18],
  ["add", "12", undefined],
  ["set", "0", 0],
  ["set", "19", undefined],
])("at 7 of 18, %s %s gives position %s", (mode, amount, expected) => {
  const schema = createReadingProgressSchema(buildReading({ position: 7 }), "indian");
  expect(schema.safeParse({ mode, amount }).data?.position).toBe(expected);
});

test("the form rejects a position past the total", () => {
  const result = createReadingFormSchema("indian").safeParse({
    title: "Gita",
    unit: "chapter",
    total: "18",
    position: "19",
  });
  expect(result.error?.issues[0].path).toEqual(["position"]);
});

test("beginning again counts the completed reading", () => {
  const app = launchWithData({ readings: [buildReading({ position: 18 })] });
  beginReadingAgain(app, "reading");
  expect(app.database.store.getState().readings.reading).toMatchObject({
    position: 0,
    completionCount: 1,
  });
});
