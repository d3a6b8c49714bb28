export function ReminderLinkHandler(): null {
  return null;
}
