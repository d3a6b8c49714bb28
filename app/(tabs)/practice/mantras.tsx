import { memo, type ReactElement } from "react";

import { PRACTICE_PARENT } from "@/components/practice/parent";
import { MantraList } from "@/components/mantras/MantraList";
import { AddButton, Screen } from "@/components/ui";

export default memo(function MantrasRoute(): ReactElement {
  return (
    <Screen
      title="Mantras"
      parent={PRACTICE_PARENT}
      accessory={<AddButton label="New mantra" href="/edit/mantra" />}
    >
      <MantraList />
    </Screen>
  );
});
