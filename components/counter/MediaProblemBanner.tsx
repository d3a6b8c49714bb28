import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Banner } from "@/components/ui";
import { useServices } from "@/hooks/useServices";

export function MediaProblemBanner(): ReactElement | null {
  const { media } = useServices().inputs;
  const { status } = useStore(media.store);
  if (status !== "failed" && status !== "interrupted") return null;
  return (
    <Banner
      icon="earbuds"
      message={
        status === "failed"
          ? "Earbuds and counting while locked could not start. Taps still count."
          : "Buttons are paused while a call or another app has the sound. Taps still count."
      }
      actions={[{ label: "Try again", onPress: media.reconnect }]}
    />
  );
}
