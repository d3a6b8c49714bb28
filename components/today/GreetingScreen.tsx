import type { ReactElement, ReactNode } from "react";

import { Screen } from "@/components/ui";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useEnvironment } from "@/hooks/useEnvironment";
import { formatLongDate, getGreeting } from "@/services/dates";

const GREETING_REFRESH_MS = 60_000;

export function GreetingScreen({ children }: { children: ReactNode }): ReactElement {
  const { today } = useEnvironment();
  return (
    <Screen
      overline={formatLongDate(today, today)}
      title={getGreeting(useCurrentTime(GREETING_REFRESH_MS))}
    >
      {children}
    </Screen>
  );
}
