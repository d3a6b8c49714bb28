import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import { RunScreen } from "@/components/routines/RunScreen";
import { NotFoundScreen } from "@/components/shell/NotFoundScreen";
import { useServices } from "@/hooks/useServices";
import { findRecord } from "@/services/database";

export default function RunRoute(): ReactElement {
  const data = useStore(useServices().database.store);
  const run = findRecord(data.routineRuns, useLocalSearchParams<{ runId: string }>().runId);
  const routine = findRecord(data.routines, run?.routineId);
  if (!run || !routine) return <NotFoundScreen recordName="routine" />;
  return <RunScreen data={data} routine={routine} run={run} />;
}
