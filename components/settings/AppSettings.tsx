import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import { ListGroup, ListRow } from "@/components/ui";
import { useServices } from "@/hooks/useServices";
import { getWidgetMantra } from "@/services/widget";

export function AppSettings(): ReactElement {
  const router = useRouter();
  const { device, database } = useServices();
  const widgetMantra = useStore(database.store, getWidgetMantra);
  return (
    <ListGroup title="Smarani">
      {device.widget && (
        <ListRow
          icon="widget"
          title="Home screen widget"
          subtitle={widgetMantra?.name ?? "No mantra chosen"}
          onPress={() => router.navigate("/settings/widget")}
        />
      )}
      <ListRow icon="info" title="About" onPress={() => router.navigate("/settings/about")} />
    </ListGroup>
  );
}
