import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { Banner } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useLocation } from "@/hooks/useLocation";

/** Asks the user to confirm the location, at first and whenever it may have become wrong. */
export function LocationPrompt(): ReactElement | null {
  const router = useRouter();
  const runAction = useAction();
  const { location, name, status, saveLocation } = useLocation();
  if (status === "confirmed") return null;

  const changeAction = { label: "Change place", onPress: () => router.navigate("/edit/location") };
  if (status === "invalidZone") {
    return (
      <Banner
        tone="error"
        message={`The time zone saved for ${name} cannot be used, so the nearest city’s is. Choose your place again.`}
        actions={[changeAction]}
      />
    );
  }
  const message =
    status === "unconfirmed"
      ? `Fasting days depend on your sunrise. Are you in ${name}?`
      : `Your phone’s time zone has changed. Are you still in ${name}?`;
  const confirmAction = {
    label: status === "unconfirmed" ? "Yes" : "Keep it",
    onPress: () => runAction(() => saveLocation(location)),
  };
  return <Banner icon="location" message={message} actions={[changeAction, confirmAction]} />;
}
