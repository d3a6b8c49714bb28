import type { ReactElement } from "react";

import { MantraEditor } from "@/components/mantras/MantraEditor";
import { NotFoundScreen } from "@/components/shell/NotFoundScreen";
import { useEditedRecord } from "@/hooks/useEditedRecord";

export default function EditMantraRoute(): ReactElement {
  const { record, isMissing } = useEditedRecord((data) => data.mantras);
  return isMissing ? <NotFoundScreen recordName="mantra" /> : <MantraEditor mantra={record} />;
}
