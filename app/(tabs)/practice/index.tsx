import type { ReactElement } from "react";

import { PracticeMenu } from "@/components/practice/PracticeMenu";
import { Screen } from "@/components/ui";

export default function PracticeRoute(): ReactElement {
  return (
    <Screen title="Practice">
      <PracticeMenu />
    </Screen>
  );
}
