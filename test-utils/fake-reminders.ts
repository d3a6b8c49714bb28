export function createFakeReminderDevice() {
  return {};
}
