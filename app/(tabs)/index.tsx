import { memo, type ReactElement } from "react";

import { HighlightPanel } from "@/components/calendar/HighlightPanel";
import { UnsavedBanner } from "@/components/counter/UnsavedBanner";
import { Achievements } from "@/components/today/Achievements";
import { ActiveVows } from "@/components/today/ActiveVows";
import { DailyGoals } from "@/components/today/DailyGoals";
import { DamagedDataBanner } from "@/components/today/DamagedDataBanner";
import { GreetingScreen } from "@/components/today/GreetingScreen";
import { JapaPanel } from "@/components/today/JapaPanel";
import { Shortcuts } from "@/components/today/Shortcuts";
import { UnfinishedRoutines } from "@/components/today/UnfinishedRoutines";

export default memo(function TodayRoute(): ReactElement {
  return (
    <GreetingScreen>
      <UnsavedBanner />
      <DamagedDataBanner />
      <JapaPanel />
      <Achievements />
      <UnfinishedRoutines />
      <Shortcuts />
      <HighlightPanel />
      <DailyGoals />
      <ActiveVows />
    </GreetingScreen>
  );
});
