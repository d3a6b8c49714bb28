import { useLocalSearchParams, useRouter } from "expo-router";
import { useCallback } from "react";
import { z } from "zod";

import type { DayKey } from "@/services/dates";

import { useEnvironment } from "./useEnvironment";

const dayParamSchema = z.iso.date().regex(/^(19|20)/);

/** The calendar's day is the route's `day` parameter, so that a link or a reminder can set it. */
export function useSelectedDay(): [day: DayKey, selectDay: (day: DayKey) => void] {
  const router = useRouter();
  const { today } = useEnvironment();
  const selectedDay = dayParamSchema.safeParse(useLocalSearchParams().day).data ?? today;
  // Without the parameter, the selection follows today across midnight.
  const selectDay = useCallback(
    (day: DayKey) => router.setParams({ day: day === today ? undefined : day }),
    [router, today],
  );
  return [selectedDay, selectDay];
}
