import type { ReactElement } from "react";

import { CalendarScreen } from "@/components/calendar/CalendarScreen";
import { useSelectedDay } from "@/hooks/useSelectedDay";

export default function CalendarRoute(): ReactElement {
  const [selectedDay, selectDay] = useSelectedDay();
  return <CalendarScreen selectedDay={selectedDay} onSelect={selectDay} />;
}
