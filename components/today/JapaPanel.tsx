import type { ReactElement } from "react";

import { Panel } from "@/components/ui";
import { useLiveData } from "@/hooks/useLiveData";
import { getDefaultMantra } from "@/services/mantras";

import { FirstRunPrompt } from "./FirstRunPrompt";
import { StartJapa } from "./StartJapa";
import { TodaySummary } from "./TodaySummary";

export function JapaPanel(): ReactElement {
  const data = useLiveData();
  const mantra = getDefaultMantra(data);
  return (
    <Panel>
      <TodaySummary />
      {mantra ? (
        <StartJapa defaultMantra={mantra} />
      ) : (
        <FirstRunPrompt hasArchivedMantras={Object.keys(data.mantras).length > 0} />
      )}
    </Panel>
  );
}
