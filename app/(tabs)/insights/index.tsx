import type { ReactElement } from "react";

import { Screen } from "@/components/ui";

export default function InsightsRoute(): ReactElement {
  return <Screen title="Insights">{null}</Screen>;
}
