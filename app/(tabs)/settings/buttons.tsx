import type { ReactElement } from "react";

import { ButtonTest } from "@/components/settings/ButtonTest";
import { SETTINGS_PARENT } from "@/components/settings/parent";
import { Screen } from "@/components/ui";

export default function ButtonTestRoute(): ReactElement {
  return (
    <Screen title="Test your buttons" parent={SETTINGS_PARENT}>
      <ButtonTest />
    </Screen>
  );
}
