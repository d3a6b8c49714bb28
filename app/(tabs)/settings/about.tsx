import type { ReactElement } from "react";

import { About } from "@/components/settings/About";
import { SETTINGS_PARENT } from "@/components/settings/parent";
import { Screen } from "@/components/ui";

export default function AboutRoute(): ReactElement {
  return (
    <Screen title="About" parent={SETTINGS_PARENT}>
      <About />
    </Screen>
  );
}
