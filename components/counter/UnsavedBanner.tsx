import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Banner } from "@/components/ui";
import { useServices } from "@/hooks/useServices";

export function UnsavedBanner(): ReactElement | null {
  const { counting } = useServices();
  const hasUnsavedChanges = useStore(counting.store, (state) => state.hasUnsavedChanges);
  if (!hasUnsavedChanges) return null;
  return (
    <Banner
      tone="error"
      message="Your latest counts are not saved yet. Keep Smarani open and free some space."
      actions={[{ label: "Retry", onPress: counting.retrySave }]}
    />
  );
}
