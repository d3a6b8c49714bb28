import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui";
import { useLiveData } from "@/hooks/useLiveData";
import { listVows } from "@/services/vows";

import { VowSection } from "./VowSection";

const SECTION_TITLES = { active: "In progress", completed: "Fulfilled", abandoned: "Abandoned" };

export function VowList(): ReactElement {
  const router = useRouter();
  const vows = listVows(useLiveData());
  if (vows.length === 0) {
    return (
      <EmptyState
        icon="vow"
        title="No vows yet"
        message="Resolve to complete one lakh, ten lakh or any number, and see the day you will finish."
        action={{ label: "Take a vow", onPress: () => router.navigate("/edit/vow") }}
      />
    );
  }
  return (
    <>
      {Object.entries(SECTION_TITLES).map(([status, title]) => (
        <VowSection key={status} title={title} vows={vows.filter((vow) => vow.status === status)} />
      ))}
    </>
  );
}
