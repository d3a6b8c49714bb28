export type Unsubscribe = () => void;

export interface Clock {
  /** Wall-clock time in epoch milliseconds. */
  getTime(): number;
  /** Milliseconds that ignore changes to the wall clock. */
  getMonotonicTime(): number;
}

export interface Locale {
  /** ISO 3166 region, such as "IN". */
  regionCode: string | null;
  /** IANA time zone; may be a legacy name such as "Asia/Calcutta". */
  timeZone: string;
  /** 0 is Sunday. */
  firstWeekday: number;
  uses24HourClock: boolean;
}

export interface System {
  platform: "android" | "ios";
  appVersion: string;
  /** The zone that `Date` keeps until the process ends, or null if `Date` follows the device. */
  fixedDateTimeZone: string | null;
  createId(): string;
  getLocale(): Locale;
  isForeground(): boolean;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
  openAppSettings(): Promise<void>;
}
