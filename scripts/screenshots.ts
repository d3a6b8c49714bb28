import { chromium, type Browser, type Page } from "@playwright/test";

import { openApp, tapSurface } from "@/e2e/support/app";
import { SAMPLE } from "@/e2e/support/screens";

import { getLaunchOptions, PHONE_OPTIONS } from "./browser/chromium";
import { startWebServer } from "./browser/server";

const OUTPUT_PATH = "docs/screenshots.png";

interface Scene {
  path: string;
  colorScheme: "light" | "dark";
  prepare?: (page: Page) => Promise<void>;
}

const SCENES: Scene[] = [
  { path: "/", colorScheme: "light" },
  {
    path: `/counter/${SAMPLE.mantras[0].id}`,
    colorScheme: "dark",
    prepare: (page) => tapSurface(page, 149),
  },
  { path: "/calendar?day=2027-02-17", colorScheme: "light" },
  { path: "/insights", colorScheme: "dark" },
  { path: `/practice/vows/${SAMPLE.vows[0].id}`, colorScheme: "light" },
];

async function captureScene(
  browser: Browser,
  baseURL: string,
  { path, colorScheme, prepare }: Scene,
): Promise<Buffer> {
  const page = await browser.newPage({ ...PHONE_OPTIONS, baseURL, colorScheme });
  await openApp(page, path, SAMPLE);
  await prepare?.(page);
  // Longer than the glow of a finished mala.
  await page.waitForTimeout(3000);
  return page.screenshot({ style: '[data-testid="simulator-handle"] { display: none }' });
}

async function writeScreenshots(): Promise<void> {
  const server = await startWebServer();
  const browser = await chromium.launch(getLaunchOptions());
  const imageTags: string[] = [];
  for (const scene of SCENES) {
    const image = await captureScene(browser, server.url, scene);
    imageTags.push(`<img src="data:image/png;base64,${image.toString("base64")}">`);
  }

  const sheet = await browser.newPage();
  await sheet.setContent(`
    <style>
      main { display: flex; gap: 20px; width: max-content }
      img { border: 1px solid #8886; border-radius: 32px }
    </style>
    <main>${imageTags.join("")}</main>`);
  await sheet.locator("main").screenshot({ path: OUTPUT_PATH, omitBackground: true });
  await browser.close();
  server.close();
}

void writeScreenshots();
