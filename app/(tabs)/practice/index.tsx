import { memo, type ReactElement } from "react";

import { PracticeMenu } from "@/components/practice/PracticeMenu";
import { Screen } from "@/components/ui";

export default memo(function PracticeRoute(): ReactElement {
  return (
    <Screen title="Practice">
      <PracticeMenu />
    </Screen>
  );
});
