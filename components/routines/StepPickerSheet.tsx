import { useRouter, type Href } from "expo-router";
import type { ReactElement } from "react";

import { ListGroup, ListRow, Sheet } from "@/components/ui";
import { useLiveData } from "@/hooks/useLiveData";
import { listSelectableMantras } from "@/services/mantras";
import { listReadings } from "@/services/readings";
import type { RoutineFormValues } from "@/services/routines";

type StepValues = RoutineFormValues["steps"][number];

interface StepPickerSheetProps {
  onAdd: (step: StepValues) => void;
  onClose: () => void;
}

export function StepPickerSheet({ onAdd, onClose }: StepPickerSheetProps): ReactElement {
  const router = useRouter();
  const data = useLiveData();

  function addStep(step: StepValues): void {
    onAdd(step);
    onClose();
  }

  function openEditor(href: Href): void {
    onClose();
    router.navigate(href);
  }

  return (
    <Sheet title="Add a step" onClose={onClose}>
      <ListGroup title="Mantras">
        {listSelectableMantras(data).map(({ id, name, malaSize }) => (
          <ListRow
            key={id}
            icon="mantra"
            title={name}
            accessory={null}
            onPress={() => addStep({ kind: "mantra", refId: id, target: String(malaSize) })}
          />
        ))}
        <ListRow icon="add" title="New mantra" onPress={() => openEditor("/edit/mantra")} />
      </ListGroup>
      <ListGroup title="Readings">
        {listReadings(data).map(({ id, title }) => (
          <ListRow
            key={id}
            icon="reading"
            title={title}
            accessory={null}
            onPress={() => addStep({ kind: "reading", refId: id, target: "1" })}
          />
        ))}
        <ListRow icon="add" title="New reading" onPress={() => openEditor("/edit/reading")} />
      </ListGroup>
    </Sheet>
  );
}
