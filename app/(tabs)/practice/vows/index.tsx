import { memo, type ReactElement } from "react";

import { PRACTICE_PARENT } from "@/components/practice/parent";
import { VowList } from "@/components/vows/VowList";
import { AddButton, Screen } from "@/components/ui";

export default memo(function VowsRoute(): ReactElement {
  return (
    <Screen
      title="Vows"
      parent={PRACTICE_PARENT}
      accessory={<AddButton label="New vow" href="/edit/vow" />}
    >
      <VowList />
    </Screen>
  );
});
