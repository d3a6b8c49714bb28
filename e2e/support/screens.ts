import type { Page } from "@playwright/test";

import { createSampleBackup } from "@/dev/sample-data";
import { TODAY } from "@/test-utils/time";

import { getButton } from "./app";
import { chooseBackupFile } from "./flows";

export const SAMPLE = createSampleBackup({
  today: TODAY,
  dayCount: 180,
  sessionsPerDay: 3,
  vowCount: 2,
});

const [mantra, vowMantra] = SAMPLE.mantras;
const [routine] = SAMPLE.routines;
SAMPLE.routineRuns = [0, 1].map((stepIndex) => ({
  id: `step-${stepIndex}`,
  routineId: routine.id,
  startedAt: "2027-01-05T00:00:00.000Z",
  stepIndex,
  done: false,
  readingCounts: {},
}));

interface ScreenCase {
  name: string;
  path: string;
  /** Brings the screen into the state to check. */
  prepare?: (page: Page) => Promise<unknown>;
}

const clickButton = (name: string | RegExp) => (page: Page) => getButton(page, name).click();

/** Screens that exist on a fresh install. */
export const BASE_SCREENS: ScreenCase[] = [
  { name: "today", path: "/" },
  { name: "practice", path: "/practice" },
  { name: "mantras", path: "/practice/mantras" },
  { name: "vows", path: "/practice/vows" },
  { name: "routines", path: "/practice/routines" },
  { name: "readings", path: "/practice/readings" },
  { name: "history", path: "/practice/history" },
  { name: "calendar", path: "/calendar" },
  { name: "insights", path: "/insights" },
  { name: "settings", path: "/settings" },
  { name: "widget", path: "/settings/widget" },
  { name: "new-vow", path: "/edit/vow" },
];

/** Screens that need SAMPLE, or that look the same without it. */
export const DETAIL_SCREENS: ScreenCase[] = [
  { name: "counter", path: `/counter/${vowMantra.id}` },
  { name: "auto-pace", path: `/counter/${mantra.id}`, prepare: clickButton("Auto") },
  { name: "screen-off", path: `/counter/${mantra.id}`, prepare: clickButton("Screen off") },
  { name: "vow", path: `/practice/vows/${SAMPLE.vows[0].id}` },
  { name: "fulfilled-vow", path: `/practice/vows/${SAMPLE.vows[1].id}` },
  { name: "new-mantra", path: "/edit/mantra", prepare: clickButton("Save") },
  {
    name: "delete-mantra",
    path: `/edit/mantra?id=${mantra.id}`,
    prepare: clickButton("Delete mantra"),
  },
  { name: "recorder", path: "/edit/mantra", prepare: clickButton("Record this mantra") },
  { name: "edit-routine", path: `/edit/routine?id=${routine.id}` },
  { name: "new-reading", path: "/edit/reading" },
  { name: "reading-progress", path: "/practice/readings", prepare: clickButton("Update") },
  { name: "past-practice", path: "/edit/past-practice" },
  { name: "edit-session", path: `/edit/session?month=2027-01&id=${SAMPLE.sessions.at(-1)?.id}` },
  { name: "run-mantra", path: "/run/step-0" },
  { name: "run-reading", path: "/run/step-1" },
  {
    name: "run-summary",
    path: "/run/step-1",
    async prepare(page) {
      await getButton(page, "Mark as read").click();
      await getButton(page, "Skip step").click();
      await getButton(page, "Done").waitFor();
    },
  },
  { name: "mantra-picker", path: "/", prepare: clickButton(/Change mantra/) },
  { name: "button-test", path: "/settings/buttons", prepare: (page) => page.keyboard.press("m") },
  { name: "location", path: "/edit/location" },
  { name: "coordinates", path: "/edit/coordinates" },
  { name: "ekadashi", path: "/calendar?day=2027-01-18" },
  { name: "calendar-end", path: "/calendar?day=2028-01-01" },
  { name: "tradition", path: "/calendar", prepare: clickButton(/^Tradition/) },
  { name: "reminders", path: "/settings/reminders" },
  { name: "about", path: "/settings/about" },
  { name: "not-found", path: "/unknown" },
  {
    name: "restore",
    path: "/settings",
    async prepare(page) {
      await chooseBackupFile(page, Buffer.from(JSON.stringify(SAMPLE)));
      await getButton(page, "Replace").waitFor();
    },
  },
];
