import type { LaunchOptions } from "@playwright/test";
import which from "which";

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: "en-IN",
  timezoneId: "Asia/Kolkata",
};

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ["chromium", "chromium-browser", "google-chrome"]
      .map((name) => which.sync(name, { nothrow: true }))
      .find((path) => path !== null);
  if (!executablePath) throw new Error("Chromium is not on PATH and CHROMIUM_PATH is not set");
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      "--use-fake-device-for-media-stream",
      "--use-fake-ui-for-media-stream",
      "--autoplay-policy=no-user-gesture-required",
    ],
  };
}
