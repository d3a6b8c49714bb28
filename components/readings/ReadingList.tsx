import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui";
import { useLiveData } from "@/hooks/useLiveData";
import { listReadings } from "@/services/readings";

import { ReadingActions } from "./ReadingActions";
import { ReadingPanel } from "./ReadingPanel";

export function ReadingList(): ReactElement {
  const router = useRouter();
  const readings = listReadings(useLiveData());
  if (readings.length === 0) {
    return (
      <EmptyState
        icon="reading"
        title="No readings yet"
        message="Keep your place in a scripture by chapter, page or verse."
        action={{ label: "Add a reading", onPress: () => router.navigate("/edit/reading") }}
      />
    );
  }
  return (
    <>
      {readings.map((reading) => (
        <ReadingPanel key={reading.id} reading={reading}>
          <ReadingActions reading={reading} />
        </ReadingPanel>
      ))}
    </>
  );
}
