export type ReminderDevice = object;
