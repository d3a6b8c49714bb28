import type { Href } from "expo-router";
import { useState, type ReactElement } from "react";
import { Controller } from "react-hook-form";

import { RecordingField } from "@/components/recorder/RecordingField";
import {
  ConfirmRow,
  FormPresetField,
  FormScreen,
  FormTextField,
  ListGroup,
  Panel,
  SuggestionChips,
  SwitchRow,
} from "@/components/ui";
import { useEditorForm } from "@/hooks/useEditorForm";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { useServices } from "@/hooks/useServices";
import type { Mantra } from "@/services/database";
import {
  createMantraFormSchema,
  deleteMantra,
  ONE_MALA_STEP,
  saveMantra,
  toMantraFormValues,
  WELL_KNOWN_MANTRAS,
} from "@/services/mantras";

import { MantraVowLinks } from "./MantraVowLinks";

const MALA_SIZES = ["108", "54", "27"].map((value) => ({ value, label: value }));
const PRESS_STEPS = [
  { value: "1", label: "One repetition" },
  { value: ONE_MALA_STEP, label: "One mala" },
];

export function MantraEditor({ mantra }: { mantra?: Mantra }): ReactElement {
  const services = useServices();
  const [id] = useState(() => mantra?.id ?? services.device.system.createId());
  const [nextHref, setNextHref] = useState<Href>();
  const { form, screenProps, finishEditing } = useEditorForm(
    createMantraFormSchema(useNumberFormat().style),
    toMantraFormValues(mantra),
    (draft) => saveMantra(services, draft, id),
  );
  const { control } = form;

  function saveAndOpen(href?: Href): void {
    setNextHref(href);
    screenProps.onSave();
  }

  return (
    <FormScreen
      title={mantra ? "Edit mantra" : "New mantra"}
      {...screenProps}
      nextHref={nextHref}
      onSave={saveAndOpen}
    >
      <Panel>
        {/* Without autocorrect, keyboards do not learn a secret mantra as a suggestion. */}
        <FormTextField
          control={control}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoCorrect={false}
        />
        {!mantra && (
          <SuggestionChips
            labels={WELL_KNOWN_MANTRAS}
            onSelect={(index) =>
              form.setValue("name", WELL_KNOWN_MANTRAS[index], {
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          />
        )}
      </Panel>
      <Panel>
        <FormPresetField
          control={control}
          name="malaSize"
          label="Mala size"
          customLabel="Beads in the mala"
          presets={MALA_SIZES}
        />
        <FormPresetField
          control={control}
          name="pressStep"
          label="Each press adds"
          customLabel="Repetitions a press"
          presets={PRESS_STEPS}
        />
        <FormTextField
          control={control}
          name="dailyGoalMalas"
          label="Daily goal in malas"
          placeholder="Optional"
          inputMode="numeric"
        />
      </Panel>
      <Controller
        control={control}
        name="audioPath"
        render={({ field }) => <RecordingField fileName={field.value} onChange={field.onChange} />}
      />
      <MantraVowLinks mantraId={id} onOpen={saveAndOpen} />
      {mantra && (
        <ListGroup title="Put away">
          <Controller
            control={control}
            name="archived"
            render={({ field }) => (
              <SwitchRow
                icon="archive"
                title="Archived"
                subtitle="Hidden when you choose a mantra"
                isOn={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <ConfirmRow
            label="Delete mantra"
            title="Delete this mantra?"
            message="Its name and recording are erased, its active vows are abandoned, its routine steps are removed and it is cleared from the widget. What you counted stays in your history as “(deleted mantra)”."
            confirmLabel="Delete"
            onConfirm={() => finishEditing(() => deleteMantra(services, id))}
          />
        </ListGroup>
      )}
    </FormScreen>
  );
}
