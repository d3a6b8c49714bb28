import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";

import { Button, FormChoiceBar, FormTextField, Panel, Sheet } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { useServices } from "@/hooks/useServices";
import type { Reading } from "@/services/database";
import { createReadingProgressSchema, setReadingPosition } from "@/services/readings";

export function ReadingProgressSheet({
  reading,
  onClose,
}: {
  reading: Reading;
  onClose: () => void;
}): ReactElement {
  const services = useServices();
  const runAction = useAction();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createReadingProgressSchema(reading, useNumberFormat().style)),
    defaultValues: { mode: "add" as const, amount: "" },
  });
  const mode = useWatch({ control, name: "mode" });
  const modes = [
    { value: "add", label: `Add ${reading.unit}s` },
    { value: "set", label: "Set position" },
  ];

  const savePosition = handleSubmit(({ position }) => {
    if (runAction(() => setReadingPosition(services, reading.id, position))) onClose();
  });

  return (
    <Sheet title={reading.title} onClose={onClose}>
      <Panel>
        <FormChoiceBar control={control} name="mode" label="Mark progress" options={modes} />
        <FormTextField
          control={control}
          name="amount"
          label={mode === "add" ? `How many ${reading.unit}s` : `Last ${reading.unit} finished`}
          inputMode="numeric"
        />
      </Panel>
      <Button label="Save" onPress={savePosition} />
    </Sheet>
  );
}
