export { PLANNED_DAY_COUNT, planReminders, type Reminder } from "./plan";
export { createReminders, type Reminders, type RemindersState } from "./reminders";
