import assert from "node:assert/strict";
import { execSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { before, test } from "node:test";

const ANDROID_SOURCE = "android/app/src";

const readText = (path: string): string => readFileSync(path, "utf8");
const readMainManifest = (): string => readText(`${ANDROID_SOURCE}/main/AndroidManifest.xml`);
const readInfoPlist = (): string => readText("ios/Smarani/Info.plist").replace(/>\s+</g, "><");

function listPermissions(manifest: string, { isRemoved }: { isRemoved: boolean }): string[] {
  return [...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"[^>]*>/g)]
    .filter(([element]) => element.includes('tools:node="remove"') === isRemoved)
    .map(([, name]) => name)
    .sort();
}

before(() => execSync("expo prebuild --clean --no-install", { env: { ...process.env, CI: "1" } }));

test("Android release builds have no INTERNET permission", () => {
  const manifest = readText(`${ANDROID_SOURCE}/release/AndroidManifest.xml`);
  assert.deepEqual(listPermissions(manifest, { isRemoved: true }), ["INTERNET"]);
});

test("the Android manifest requests only permissions that the app uses", () => {
  assert.deepEqual(listPermissions(readMainManifest(), { isRemoved: false }), [
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "RECORD_AUDIO",
    "VIBRATE",
  ]);
});

test("the Android manifest removes the unused permissions that libraries declare", () => {
  assert.deepEqual(listPermissions(readMainManifest(), { isRemoved: true }), [
    "ACCESS_NETWORK_STATE",
    "ACCESS_NOTIFICATION_POLICY",
    "BROADCAST_CLOSE_SYSTEM_DIALOGS",
    "READ_EXTERNAL_STORAGE",
    "SCHEDULE_EXACT_ALARM",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("Android cloud backup is off", () => {
  assert.match(readMainManifest(), /android:allowBackup="false"/);
});

test("over-the-air updates are off", () => {
  assert.match(readMainManifest(), /expo\.modules\.updates\.ENABLED" android:value="false"/);
});

test("Android tablets can rotate", () => {
  assert.match(readMainManifest(), /android:screenOrientation="unspecified"/);
});

test("the widget refreshes every 30 minutes", () => {
  assert.match(
    readText(`${ANDROID_SOURCE}/main/res/xml/widgetprovider_japa.xml`),
    /updatePeriodMillis="1800000"/,
  );
});

test("Gradle can find Notifee's local Maven repository", () => {
  assert.match(readText("android/gradle.properties"), /@notifee\/react-native\/android\/libs/);
});

for (const resource of [
  "mipmap-anydpi-v26/ic_launcher.xml",
  "drawable-xxxhdpi/notification_icon.png",
  "drawable-xxxhdpi/splashscreen_logo.png",
  "drawable/japa_preview.png",
]) {
  test(`the Android project has ${resource}`, () => {
    assert.ok(existsSync(`${ANDROID_SOURCE}/main/res/${resource}`));
  });
}

test("both projects have the app's identifier", () => {
  assert.match(readText("android/app/build.gradle"), /applicationId 'app\.smarani\.japa'/);
  assert.match(
    readText("ios/Smarani.xcodeproj/project.pbxproj"),
    /BUNDLE_IDENTIFIER = "?app\.smarani\.japa/,
  );
});

test("audio is the only iOS background mode", () => {
  assert.match(readInfoPlist(), /UIBackgroundModes<\/key><array><string>audio<\/string><\/array>/);
});

test("iOS explains the microphone", () => {
  assert.match(readInfoPlist(), /NSMicrophoneUsageDescription<\/key><string>Smarani records/);
});

test("iPads can rotate", () => {
  assert.match(readInfoPlist(), /Orientations~ipad<\/key><array>(<string>\w+<\/string>){4}/);
});
