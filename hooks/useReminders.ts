import { useStore } from "zustand";

import type { RemindersState } from "@/services/reminders";

import { useServices } from "./useServices";

export function useReminders(): RemindersState {
  return useStore(useServices().reminders.store);
}
