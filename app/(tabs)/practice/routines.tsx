import { memo, type ReactElement } from "react";

import { PRACTICE_PARENT } from "@/components/practice/parent";
import { RoutineList } from "@/components/routines/RoutineList";
import { AddButton, Screen } from "@/components/ui";

export default memo(function RoutinesRoute(): ReactElement {
  return (
    <Screen
      title="Routines"
      parent={PRACTICE_PARENT}
      accessory={<AddButton label="New routine" href="/edit/routine" />}
    >
      <RoutineList />
    </Screen>
  );
});
