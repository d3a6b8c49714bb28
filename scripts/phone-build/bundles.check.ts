import assert from "node:assert/strict";
import { execSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { before, test } from "node:test";

interface ExportedPlatform {
  bundle: string;
  assets: { ext: string }[];
}

function readExport(platform: string): ExportedPlatform {
  return JSON.parse(readFileSync("dist/metadata.json", "utf8")).fileMetadata[platform];
}

function findSources(platform: string, pattern: RegExp): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(`dist/${readExport(platform).bundle}.map`, "utf8"),
  );
  return sourceMap.sources.filter((source) => pattern.test(source));
}

// The Hermes compiler on npm has no build for Linux on Arm.
const bytecodeFlag =
  process.platform === "linux" && process.arch === "arm64" ? "--no-bytecode" : "";

before(() =>
  execSync(`expo export --platform android --platform ios --source-maps ${bytecodeFlag}`),
);

for (const platform of ["android", "ios"]) {
  test(`the ${platform} bundle holds the real media session adapter`, () => {
    assert.equal(findSources(platform, /^\/device\/native\/media-session\.ts$/).length, 1);
  });

  test(`the ${platform} bundle holds no development code`, () => {
    assert.deepEqual(findSources(platform, /^\/(dev|test-utils|scripts|e2e)\//), []);
  });

  test(`the ${platform} bundle holds no locale but English`, () => {
    assert.deepEqual(
      findSources(platform, /\/(date-fns\/locale|zod\/v4\/locales)\/(?!en|_lib)/),
      [],
    );
  });

  test(`the ${platform} bundle holds at most one icon font`, () => {
    const fontCount = readExport(platform).assets.filter(({ ext }) => ext === "ttf").length;
    assert.equal(fontCount, platform === "android" ? 1 : 0);
  });
}
