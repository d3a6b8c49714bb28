import type { ReactElement } from "react";

import { ReadingEditor } from "@/components/readings/ReadingEditor";
import { NotFoundScreen } from "@/components/shell/NotFoundScreen";
import { useEditedRecord } from "@/hooks/useEditedRecord";

export default function EditReadingRoute(): ReactElement {
  const { record, isMissing } = useEditedRecord((data) => data.readings);
  return isMissing ? <NotFoundScreen recordName="reading" /> : <ReadingEditor reading={record} />;
}
