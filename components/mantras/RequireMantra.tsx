import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { ModalScreen } from "@/components/ui";
import { useLiveData } from "@/hooks/useLiveData";
import { findRecord } from "@/services/database";
import { getDefaultMantra } from "@/services/mantras";

import { NoMantraState } from "./NoMantraState";

interface RequireMantraProps {
  title: string;
  renderEditor: (mantraId: string) => ReactElement;
}

/** Gives an editor the route's `mantraId` or the default mantra, or asks for one to be created. */
export function RequireMantra({ title, renderEditor }: RequireMantraProps): ReactElement {
  const { mantraId } = useLocalSearchParams<{ mantraId?: string }>();
  const data = useLiveData();
  const mantra = findRecord(data.mantras, mantraId) ?? getDefaultMantra(data);
  if (mantra) return renderEditor(mantra.id);
  return (
    <ModalScreen title={title}>
      <ScrollView>
        <NoMantraState message="Create the mantra first, and you will come back here." />
      </ScrollView>
    </ModalScreen>
  );
}
