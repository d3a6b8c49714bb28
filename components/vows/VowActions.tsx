import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { ConfirmRow, ListGroup } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useServices } from "@/hooks/useServices";
import type { Vow } from "@/services/database";
import { formatShortDate } from "@/services/dates";
import { abandonVow, deleteVow } from "@/services/vows";

export function VowActions({ vow }: { vow: Vow }): ReactElement {
  const services = useServices();
  const router = useRouter();
  const runAction = useAction();

  function handleDelete(): void {
    if (runAction(() => deleteVow(services, vow.id))) router.dismissTo("/practice/vows");
  }

  return (
    <ListGroup title={`Counted from ${formatShortDate(vow.startDate)}`}>
      {vow.status === "active" && (
        <ConfirmRow
          icon="close"
          label="Abandon vow"
          title="Abandon this vow?"
          message="It keeps its count so far and receives no more. This cannot be undone."
          confirmLabel="Abandon"
          onConfirm={() => runAction(() => abandonVow(services, vow.id))}
        />
      )}
      <ConfirmRow
        label="Delete vow"
        title="Delete this vow?"
        message="The vow and its milestones are erased. What you counted stays in your history."
        confirmLabel="Delete"
        onConfirm={handleDelete}
      />
    </ListGroup>
  );
}
