import { test as baseTest, expect } from "@playwright/test";

import { startWebServer, type WebServer } from "@/scripts/browser/server";

/** Every test also fails on console errors or warnings, and on requests to another origin. */
export const test = baseTest.extend<{ pageProblems: string[] }, { webServer: WebServer }>({
  webServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
    async ({}, provide) => {
      const server = await startWebServer();
      await provide(server);
      server.close();
    },
    { scope: "worker" },
  ],
  baseURL: ({ webServer }, provide) => provide(webServer.url),
  pageProblems: [
    async ({ page, webServer }, provide) => {
      const problems: string[] = [];
      page.on("pageerror", (error) => problems.push(error.message));
      page.on("console", (message) => {
        if (["error", "warning"].includes(message.type())) problems.push(message.text());
      });
      page.on("request", (request) => {
        const { origin, protocol } = new URL(request.url());
        if (origin !== webServer.url && protocol !== "data:") problems.push(`Request to ${origin}`);
      });
      await provide(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
