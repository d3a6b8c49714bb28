import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui";

export function NoMantraState({ message }: { message: string }): ReactElement {
  const router = useRouter();
  return (
    <EmptyState
      icon="mantra"
      title="No mantras yet"
      message={message}
      action={{ label: "Create a mantra", onPress: () => router.navigate("/edit/mantra") }}
    />
  );
}
