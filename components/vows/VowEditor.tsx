import type { ReactElement } from "react";
import { Controller } from "react-hook-form";

import { MantraField } from "@/components/mantras/MantraField";
import { FormDayField, FormPresetField, FormScreen, FormTextField, Panel } from "@/components/ui";
import { useEditorForm } from "@/hooks/useEditorForm";
import { useEnvironment } from "@/hooks/useEnvironment";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { useServices } from "@/hooks/useServices";
import { createVow, createVowFormSchema } from "@/services/vows";

const TARGETS = [
  { value: "100000", label: "One lakh" },
  { value: "1000000", label: "Ten lakh" },
];

export function VowEditor({ mantraId }: { mantraId: string }): ReactElement {
  const services = useServices();
  const { form, screenProps } = useEditorForm(
    createVowFormSchema(useNumberFormat().style),
    {
      mantraId,
      target: TARGETS[0].value,
      startDate: useEnvironment().today,
      plannedDaily: "",
      alreadyCounted: "",
    },
    (draft) => createVow(services, draft),
  );
  const { control } = form;
  return (
    <FormScreen title="New vow" {...screenProps}>
      <Controller
        control={control}
        name="mantraId"
        render={({ field }) => <MantraField value={field.value} onChange={field.onChange} />}
      />
      <Panel>
        <FormPresetField
          control={control}
          name="target"
          label="Target"
          customLabel="Repetitions in all"
          presets={TARGETS}
        />
        <FormDayField
          control={control}
          name="startDate"
          label="Start date"
          hint="All japa of this mantra from that day counts towards the vow."
        />
      </Panel>
      <Panel>
        <FormTextField
          control={control}
          name="plannedDaily"
          label="Planned daily count"
          placeholder="Optional"
          inputMode="numeric"
        />
        <FormTextField
          control={control}
          name="alreadyCounted"
          label="Already counted"
          placeholder="Optional"
          inputMode="numeric"
          hint="Japa for this vow from before the start date. It adds to progress only."
        />
      </Panel>
    </FormScreen>
  );
}
