import { useState, type ReactElement } from "react";
import { useFieldArray } from "react-hook-form";
import Sortable from "react-native-sortables";

import {
  Banner,
  Button,
  ConfirmRow,
  FormScreen,
  FormTextField,
  ListGroup,
  Panel,
  SectionTitle,
} from "@/components/ui";
import { SPACING } from "@/constants/layout";
import { useEditorForm } from "@/hooks/useEditorForm";
import { useLiveData } from "@/hooks/useLiveData";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { useServices } from "@/hooks/useServices";
import type { Routine } from "@/services/database";
import {
  createRoutineFormSchema,
  deleteRoutine,
  describeStep,
  saveRoutine,
  toRoutineFormValues,
} from "@/services/routines";

import { StepEditor } from "./StepEditor";
import { StepPickerSheet } from "./StepPickerSheet";

export function RoutineEditor({ routine }: { routine?: Routine }): ReactElement {
  const services = useServices();
  const data = useLiveData();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { form, screenProps, finishEditing } = useEditorForm(
    createRoutineFormSchema(useNumberFormat().style),
    toRoutineFormValues(routine),
    (draft) => saveRoutine(services, draft, routine?.id),
  );
  const { control } = form;
  const { fields, append, move, remove } = useFieldArray({ control, name: "steps" });
  const stepsError = form.formState.errors.steps;
  const stepsMessage = stepsError?.root?.message ?? stepsError?.message;

  return (
    <FormScreen title={routine ? "Edit routine" : "New routine"} {...screenProps}>
      <Panel>
        <FormTextField control={control} name="name" label="Name" placeholder="Morning sadhana" />
      </Panel>
      <SectionTitle>{fields.length > 1 ? "Steps · drag to reorder" : "Steps"}</SectionTitle>
      {stepsMessage !== undefined && <Banner tone="error" message={stepsMessage} />}
      {fields.length > 0 && (
        <Sortable.Grid
          customHandle
          columns={1}
          rowGap={SPACING.md}
          data={fields}
          dragActivationDelay={0}
          activeItemScale={1.02}
          overDrag="vertical"
          onDragEnd={({ fromIndex, toIndex }) => move(fromIndex, toIndex)}
          renderItem={({ item, index }) => (
            <StepEditor
              control={control}
              description={describeStep(data, item)}
              index={index}
              stepCount={fields.length}
              onMove={(toIndex) => move(index, toIndex)}
              onRemove={() => remove(index)}
            />
          )}
        />
      )}
      <Button
        label="Add a step"
        icon="add"
        variant="tinted"
        onPress={() => setIsPickerOpen(true)}
      />
      {routine && (
        <ListGroup>
          <ConfirmRow
            label="Delete routine"
            title="Delete this routine?"
            message="Its mantras, its readings and everything you counted stay."
            confirmLabel="Delete"
            onConfirm={() => finishEditing(() => deleteRoutine(services, routine.id))}
          />
        </ListGroup>
      )}
      {isPickerOpen && (
        <StepPickerSheet
          onAdd={(step) => append(step, { shouldFocus: false })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FormScreen>
  );
}
