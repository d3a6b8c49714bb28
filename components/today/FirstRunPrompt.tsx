import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { RestoreFlow } from "@/components/backup/RestoreFlow";
import { Button } from "@/components/ui";

/** Replaces the Start button while there is no mantra to count. */
export function FirstRunPrompt({
  hasArchivedMantras,
}: {
  hasArchivedMantras: boolean;
}): ReactElement {
  const router = useRouter();
  if (hasArchivedMantras) {
    return (
      <Button
        label="Open your mantras"
        onPress={() => router.navigate("/practice/mantras", { withAnchor: true })}
      />
    );
  }
  return (
    <>
      <Button label="Create your first mantra" onPress={() => router.navigate("/edit/mantra")} />
      <RestoreFlow
        renderTrigger={(triggerProps) => <Button variant="plain" isCompact {...triggerProps} />}
      />
    </>
  );
}
