import type { ReactElement } from "react";

import { PastPracticeEditor } from "@/components/history/PastPracticeEditor";
import { RequireMantra } from "@/components/mantras/RequireMantra";

export default function PastPracticeRoute(): ReactElement {
  return (
    <RequireMantra
      title="Add past practice"
      renderEditor={(mantraId) => <PastPracticeEditor mantraId={mantraId} />}
    />
  );
}
