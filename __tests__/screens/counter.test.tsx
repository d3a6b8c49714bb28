import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { AccessibilityInfo, TextInput } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import type * as Reanimated from "react-native-reanimated";

import * as strandModule from "@/components/counter/BeadStrand";
import { addPresses, getSessionTotal } from "@/test-utils/app";
import { renderApp } from "@/test-utils/render-app";
import { launchWithData } from "@/test-utils/seed";
import { NOW } from "@/test-utils/time";

const renderCounter = () => renderApp(launchWithData({}), "/counter/mantra");

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test("a tap gesture counts", async () => {
  await renderCounter();
  act(() =>
    fireGestureHandler(getByGestureTestId("count-tap"), [
      { state: State.ACTIVE },
      { state: State.END },
    ]),
  );
  expect(screen.getByTestId("session-total")).toHaveTextContent("1");
});

test("a screen reader can count", async () => {
  const app = await renderCounter();
  fireEvent.press(screen.getByRole("button", { name: "Count" }));
  expect(getSessionTotal(app)).toBe(1);
});

test("a screen reader hears each mala and no bead", async () => {
  const app = await renderCounter();
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  act(() => addPresses(app, 220));
  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ["1 mala complete"],
    ["2 malas complete"],
  ]);
});

test.each([
  ["submitEditing", undefined],
  ["changeText", " "],
])("a clicker's key counts through %s", async (eventName, payload) => {
  const app = await renderCounter();
  fireEvent(screen.UNSAFE_getByType(TextInput), eventName, payload);
  expect(getSessionTotal(app)).toBe(1);
});

test("a press renders no bead", async () => {
  // Reanimated's Jest mock returns a new derived value on each render; the real one is stable.
  const derivedValue = { get: () => 0 } as Reanimated.DerivedValue<unknown>;
  jest
    .spyOn(jest.requireMock<typeof Reanimated>("react-native-reanimated"), "useDerivedValue")
    .mockReturnValue(derivedValue);
  const renderStrand = jest.spyOn(strandModule, "BeadStrand");
  const app = await renderCounter();
  fireEvent(screen.getByTestId("bead-position"), "layout", {
    nativeEvent: { layout: { width: 390, height: 500 } },
  });
  expect(renderStrand).toHaveBeenCalled();
  renderStrand.mockClear();
  act(() => addPresses(app, 1));
  expect(renderStrand).not.toHaveBeenCalled();
});

test("the screen stays awake except in screen-off mode", async () => {
  const { device } = await renderCounter();
  expect(device.display.isKeptAwake).toBe(true);
  fireEvent.press(screen.getByRole("button", { name: "Screen off" }));
  expect(device.display.isKeptAwake).toBe(false);
});

test("screen-off mode can stay awake for volume keys", async () => {
  const { device } = await renderCounter();
  fireEvent.press(screen.getByRole("button", { name: "Screen off" }));
  fireEvent.press(screen.getByText("Stay awake for volume keys"));
  expect(device.display.isKeptAwake).toBe(true);
});

test("Back ends the session", async () => {
  const app = await renderCounter();
  act(() => addPresses(app, 3));
  act(() => router.back());
  expect(app.database.getSessions("2027-01")).toMatchObject([{ count: 3 }]);
});

test("counting goes on when Android destroys the activity", async () => {
  const app = await renderCounter();
  screen.unmount();
  app.device.mediaSession.pressButton();
  expect(getSessionTotal(app)).toBe(1);
});
