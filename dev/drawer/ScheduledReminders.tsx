export function ScheduledReminders(): null {
  return null;
}
