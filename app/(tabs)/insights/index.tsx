import { memo, type ReactElement } from "react";

import { InsightsOverview } from "@/components/insights/InsightsOverview";
import { Screen } from "@/components/ui";
import { useLiveData } from "@/hooks/useLiveData";

export default memo(function InsightsRoute(): ReactElement {
  return (
    <Screen title="Insights">
      <InsightsOverview data={useLiveData()} />
    </Screen>
  );
});
