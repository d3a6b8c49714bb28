import type { ReactElement } from "react";

import { RequireMantra } from "@/components/mantras/RequireMantra";
import { VowEditor } from "@/components/vows/VowEditor";

export default function NewVowRoute(): ReactElement {
  return (
    <RequireMantra title="New vow" renderEditor={(mantraId) => <VowEditor mantraId={mantraId} />} />
  );
}
