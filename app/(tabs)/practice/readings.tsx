import { memo, type ReactElement } from "react";

import { PRACTICE_PARENT } from "@/components/practice/parent";
import { ReadingList } from "@/components/readings/ReadingList";
import { AddButton, Screen } from "@/components/ui";

export default memo(function ReadingsRoute(): ReactElement {
  return (
    <Screen
      title="Readings"
      parent={PRACTICE_PARENT}
      accessory={<AddButton label="New reading" href="/edit/reading" />}
    >
      <ReadingList />
    </Screen>
  );
});
