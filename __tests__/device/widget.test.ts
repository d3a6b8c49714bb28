import { AppRegistry, NativeModules, Platform } from "react-native";

import { getDayTotal } from "@/test-utils/app";
import { launchWithData } from "@/test-utils/seed";

/** Runs the library's real headless task, and returns the view tree that it sends to Android. */
async function runHeadlessTask(widgetMantraId: string | null, task: object) {
  const drawWidgetById = jest.fn();
  NativeModules.AndroidWidget = Object.assign(NativeModules.AndroidWidget ?? {}, {
    drawWidgetById,
  });
  jest.replaceProperty(Platform, "OS", "android");
  const registerTask = jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation(() => {});
  const { registerWidgetTaskHandler } = jest.requireActual("react-native-android-widget");
  const { handleWidgetTask } = jest.requireActual("@/widget");

  const app = launchWithData({ settings: { widgetMantraId } });
  registerWidgetTaskHandler(async (props: object) => handleWidgetTask(app, props));
  await registerTask.mock.lastCall![1]()({ widgetName: "Japa", widgetId: 1, ...task });
  return { app, views: drawWidgetById.mock.lastCall[0] };
}

beforeEach(() => jest.useFakeTimers());

test("a tap counts and draws the new total", async () => {
  const { app, views } = await runHeadlessTask("mantra", {
    widgetAction: "WIDGET_CLICK",
    clickAction: "COUNT",
  });
  expect(getDayTotal(app)).toBe(1);
  expect(JSON.stringify(views.light)).toContain('"text":"1"');
});

test.each(["WIDGET_ADDED", "WIDGET_UPDATE", "WIDGET_RESIZED"])(
  "%s counts nothing",
  async (widgetAction) => {
    const { app } = await runHeadlessTask("mantra", { widgetAction });
    expect(getDayTotal(app)).toBe(0);
  },
);

test("the dark view has its own background", async () => {
  const { views } = await runHeadlessTask("mantra", { widgetAction: "WIDGET_UPDATE" });
  expect(views.dark.props.backgroundColor).not.toBe(views.light.props.backgroundColor);
});

test("without a mantra, a tap opens the widget's settings", async () => {
  const { views } = await runHeadlessTask(null, { widgetAction: "WIDGET_ADDED" });
  expect(views.light.props).toMatchObject({
    clickAction: "OPEN_URI",
    clickActionData: { uri: "smarani://settings/widget" },
  });
});
