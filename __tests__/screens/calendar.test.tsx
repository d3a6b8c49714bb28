import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { addMantra, addPresses, getDayTotal, getSessionTotal, launchApp } from "@/test-utils/app";
import { LOCATIONS } from "@/test-utils/panchanga";
import { renderApp } from "@/test-utils/render-app";
import { NOW } from "@/test-utils/time";

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test("a reminder that launches the app opens its day", async () => {
  const app = launchApp();
  jest.spyOn(app.device.reminders, "onNotificationPress").mockImplementationOnce((listener) => {
    listener("2027-01-18");
    return () => undefined;
  });
  await renderApp(app, "/");
  expect(screen.getByRole("radio", { name: /^Monday, 18 January/ })).toBeChecked();
});

test("a reminder tapped while counting ends and saves the session", async () => {
  const app = launchApp();
  const mantraId = addMantra(app);
  await renderApp(app, "/");
  await act(async () => router.push(`/counter/${mantraId}`));
  act(() => addPresses(app, 5));
  await act(async () => app.device.reminders.pressNotification("2027-01-18"));
  expect(screen.getByRole("radio", { name: /^Monday, 18 January/ })).toBeChecked();
  expect([getSessionTotal(app), getDayTotal(app)]).toEqual([undefined, 5]);
});

test("a restored location with an unknown zone shows its days and asks for the place", async () => {
  const app = launchApp();
  app.database.commit({ settings: { location: { ...LOCATIONS.pune, tz: "Asia/Poona" } } });
  await renderApp(app, "/calendar?day=2027-01-18");
  expect(screen.getByText("Fast on this day")).toBeOnTheScreen();
  expect(screen.getByText(/Choose your place again/)).toBeOnTheScreen();
});
