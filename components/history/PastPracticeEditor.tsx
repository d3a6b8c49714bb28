import type { ReactElement } from "react";
import { Controller } from "react-hook-form";

import { MantraField } from "@/components/mantras/MantraField";
import { FormChoiceBar, FormDayField, FormScreen, FormTextField, Panel } from "@/components/ui";
import { useEditorForm } from "@/hooks/useEditorForm";
import { useEnvironment } from "@/hooks/useEnvironment";
import { useLiveData } from "@/hooks/useLiveData";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { useServices } from "@/hooks/useServices";
import { formatShortDate } from "@/services/dates";
import { COUNT_UNIT_OPTIONS } from "@/services/forms";
import { createPastPracticeSchema } from "@/services/history";

export function PastPracticeEditor({ mantraId }: { mantraId: string }): ReactElement {
  const { counting, notices } = useServices();
  const { today } = useEnvironment();
  const { style, formatExact } = useNumberFormat();
  const { form, screenProps } = useEditorForm(
    createPastPracticeSchema(useLiveData().mantras, today, style),
    { mantraId, day: today, quantity: "", unit: "malas" },
    (entry) => {
      counting.addPastPractice(entry);
      notices.showInfo(`Added ${formatExact(entry.amount)} to ${formatShortDate(entry.day)}`);
    },
  );
  const { control } = form;
  return (
    <FormScreen title="Add past practice" {...screenProps}>
      <Controller
        control={control}
        name="mantraId"
        render={({ field }) => <MantraField value={field.value} onChange={field.onChange} />}
      />
      <Panel>
        <FormDayField control={control} name="day" label="Date" latestDay={today} />
        <FormTextField control={control} name="quantity" label="How many" inputMode="numeric" />
        <FormChoiceBar
          control={control}
          name="unit"
          label="Counted in"
          options={COUNT_UNIT_OPTIONS}
        />
      </Panel>
    </FormScreen>
  );
}
