import { useLocalSearchParams } from "expo-router";
import { useLayoutEffect, type ReactElement } from "react";
import { useStore } from "zustand";

import { CounterView } from "@/components/counter/CounterView";
import { NotFoundScreen } from "@/components/shell/NotFoundScreen";
import { useBeforeRemove } from "@/hooks/useBeforeRemove";
import { useServices } from "@/hooks/useServices";
import { findRecord } from "@/services/database";
import { startJapa } from "@/services/mantras";

export default function CounterRoute(): ReactElement {
  const { mantraId } = useLocalSearchParams<{ mantraId: string }>();
  const services = useServices();
  const mantra = useStore(services.database.store, ({ mantras }) => findRecord(mantras, mantraId));

  useLayoutEffect(() => {
    if (mantra) startJapa(services, mantra.id);
  }, [services, mantra]);
  useBeforeRemove(services.counting.endSession);

  return mantra ? <CounterView mantra={mantra} /> : <NotFoundScreen recordName="mantra" />;
}
