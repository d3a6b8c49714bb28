import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui";
import { useLiveData } from "@/hooks/useLiveData";
import { listRoutines } from "@/services/routines";

import { RoutinePanel } from "./RoutinePanel";

export function RoutineList(): ReactElement {
  const router = useRouter();
  const routines = listRoutines(useLiveData());
  if (routines.length === 0) {
    return (
      <EmptyState
        icon="routine"
        title="No routines yet"
        message="Chain your mantras and readings. Each step leads to the next, even with your eyes closed."
        action={{ label: "Create a routine", onPress: () => router.navigate("/edit/routine") }}
      />
    );
  }
  return (
    <>
      {routines.map((routine) => (
        <RoutinePanel key={routine.id} routine={routine} />
      ))}
    </>
  );
}
