import type { ReactElement } from "react";

import { RoutinePanel } from "@/components/routines/RoutinePanel";
import { useEnvironment } from "@/hooks/useEnvironment";
import { useLiveData } from "@/hooks/useLiveData";
import { toDayKey } from "@/services/dates";
import { listRoutines, listUnfinishedRuns } from "@/services/routines";

/** Routines that were started today and left. */
export function UnfinishedRoutines(): ReactElement {
  const data = useLiveData();
  const { today } = useEnvironment();
  const routines = listRoutines(data).filter(({ id }) =>
    listUnfinishedRuns(data, id).some(({ startedAt }) => toDayKey(new Date(startedAt)) === today),
  );
  return (
    <>
      {routines.map((routine) => (
        <RoutinePanel key={routine.id} routine={routine} />
      ))}
    </>
  );
}
