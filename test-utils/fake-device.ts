import { randomUUID } from "node:crypto";
import { createStore } from "zustand/vanilla";

import type { Locale, System } from "@/device/system";
import type { WidgetContent } from "@/device/widget";

import { createFakeInputDevices } from "./fake-inputs";
import { createFakeReminderDevice } from "./fake-reminders";
import { createMemoryFiles } from "./memory-files";
import { createFakeDisk, createMemoryStorage, type StorageDump } from "./memory-storage";

export interface FakeDeviceOptions {
  platform?: System["platform"];
  locale?: Partial<Locale>;
  fixedDateTimeZone?: string | null;
  storage?: StorageDump;
  remainingWrites?: number;
  fileContents?: Map<string, Uint8Array>;
}

function createFakeSystem({
  platform = "android",
  locale,
  fixedDateTimeZone = null,
}: FakeDeviceOptions) {
  const foreground = createStore(() => true);
  return {
    platform,
    fixedDateTimeZone,
    appVersion: "1.0.0",
    createId: (): string => randomUUID(),
    getLocale: () => ({
      regionCode: "IN",
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      firstWeekday: 0,
      uses24HourClock: false,
      ...locale,
    }),
    isForeground: foreground.getState,
    onForegroundChange: foreground.subscribe,
    setForeground: (isForeground: boolean) => foreground.setState(isForeground),
    openAppSettings: async () => {},
  };
}

/** An in-memory phone. Its clock is the global one, so Jest's fake timers control it. */
export function createFakeDevice(options: FakeDeviceOptions = {}) {
  const disk = createFakeDisk(options.remainingWrites);
  const widget = {
    content: null as WidgetContent,
    render: async (content: WidgetContent) => void (widget.content = content),
  };
  return {
    ...createFakeInputDevices(),
    ...createMemoryFiles(disk, options.fileContents),
    disk,
    widget,
    clock: { getTime: () => Date.now(), getMonotonicTime: () => performance.now() },
    system: createFakeSystem(options),
    storage: createMemoryStorage(disk, options.storage),
    reminders: createFakeReminderDevice(),
  };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
