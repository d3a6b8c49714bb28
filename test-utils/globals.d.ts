/** Sets the device's time zone in the "services" Jest project. Each test starts in Asia/Kolkata. */
declare function setTimeZone(timeZone: string): void;
