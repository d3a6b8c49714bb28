import type { ReactElement } from "react";

import {
  ConfirmRow,
  FormChoiceBar,
  FormScreen,
  FormTextField,
  ListGroup,
  Panel,
  SuggestionChips,
} from "@/components/ui";
import { useEditorForm } from "@/hooks/useEditorForm";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { useServices } from "@/hooks/useServices";
import type { Reading } from "@/services/database";
import {
  createReadingFormSchema,
  deleteReading,
  saveReading,
  toReadingFormValues,
  WELL_KNOWN_READINGS,
} from "@/services/readings";

const UNITS = [
  { value: "chapter", label: "Chapter" },
  { value: "page", label: "Page" },
  { value: "verse", label: "Verse" },
];

export function ReadingEditor({ reading }: { reading?: Reading }): ReactElement {
  const services = useServices();
  const { form, screenProps, finishEditing } = useEditorForm(
    createReadingFormSchema(useNumberFormat().style),
    toReadingFormValues(reading),
    (draft) => saveReading(services, draft, reading?.id),
  );
  const { control } = form;

  function applySuggestion(index: number): void {
    form.reset(toReadingFormValues(WELL_KNOWN_READINGS[index]), { keepDefaultValues: true });
  }

  return (
    <FormScreen title={reading ? "Edit reading" : "New reading"} {...screenProps}>
      <Panel>
        <FormTextField control={control} name="title" label="Title" autoCapitalize="words" />
        {!reading && (
          <SuggestionChips
            labels={WELL_KNOWN_READINGS.map(({ title }) => title)}
            onSelect={applySuggestion}
          />
        )}
      </Panel>
      <Panel>
        <FormChoiceBar control={control} name="unit" label="Read by" options={UNITS} />
        <FormTextField control={control} name="total" label="Total" inputMode="numeric" />
        <FormTextField
          control={control}
          name="position"
          label="Finished so far"
          placeholder="0"
          inputMode="numeric"
        />
      </Panel>
      {reading && (
        <ListGroup>
          <ConfirmRow
            label="Delete reading"
            title="Delete this reading?"
            message="Your place in it is erased, and its steps are removed from your routines."
            confirmLabel="Delete"
            onConfirm={() => finishEditing(() => deleteReading(services, reading.id))}
          />
        </ListGroup>
      )}
    </FormScreen>
  );
}
