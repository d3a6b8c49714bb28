import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { EmptyState, Screen } from "@/components/ui";

/** Shown for an unknown route, or for a link to a deleted record of type `recordName`. */
export function NotFoundScreen({ recordName }: { recordName?: string }): ReactElement {
  const router = useRouter();
  return (
    <Screen title="Not found">
      <EmptyState
        icon="search"
        title={recordName ? `This ${recordName} is no longer here` : "This page does not exist"}
        message={recordName ? "It may have been deleted." : "The link may be old or mistyped."}
        action={{ label: "Go to Today", onPress: () => router.dismissTo("/") }}
      />
    </Screen>
  );
}
