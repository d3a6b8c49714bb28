import { fireEvent, screen } from "expo-router/testing-library";

import * as summaryModule from "@/components/today/TodaySummary";
import { launchApp } from "@/test-utils/app";
import { renderApp } from "@/test-utils/render-app";
import { NOW } from "@/test-utils/time";

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test.each([
  ["/unknown", "This page does not exist"],
  ["/counter/deleted", "This mantra is no longer here"],
  ["/counter/constructor", "This mantra is no longer here"],
  ["/practice/vows/deleted", "This vow is no longer here"],
  ["/run/deleted", "This routine is no longer here"],
  ["/edit/reading?id=deleted", "This reading is no longer here"],
  ["/edit/session?id=deleted", "This session is no longer here"],
])("%s shows %j", async (url, expectedTitle) => {
  await renderApp(launchApp(), url);
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test("a render error shows a screen from which the user can retry", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  const renderSummary = jest.spyOn(summaryModule, "TodaySummary").mockImplementation(() => {
    throw new Error("Injected render error");
  });
  await renderApp(launchApp(), "/");
  renderSummary.mockRestore();
  consoleError.mockRestore();
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));
  expect(await screen.findByTestId("today-total")).toHaveTextContent("0");
});

test("Today names a damaged record", async () => {
  await renderApp(launchApp({ storage: { journal: {}, history: { "g1/vows/a": "{" } } }), "/");
  expect(screen.getByText(/has been set aside: a vow/)).toBeOnTheScreen();
});
