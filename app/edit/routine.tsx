import type { ReactElement } from "react";

import { RoutineEditor } from "@/components/routines/RoutineEditor";
import { NotFoundScreen } from "@/components/shell/NotFoundScreen";
import { useEditedRecord } from "@/hooks/useEditedRecord";

export default function EditRoutineRoute(): ReactElement {
  const { record, isMissing } = useEditedRecord((data) => data.routines);
  return isMissing ? <NotFoundScreen recordName="routine" /> : <RoutineEditor routine={record} />;
}
