import type { ReactElement } from "react";

import { SETTINGS_PARENT } from "@/components/settings/parent";
import { WidgetSettings } from "@/components/settings/WidgetSettings";
import { Screen } from "@/components/ui";

export default function WidgetRoute(): ReactElement {
  return (
    <Screen title="Widget" parent={SETTINGS_PARENT}>
      <WidgetSettings />
    </Screen>
  );
}
