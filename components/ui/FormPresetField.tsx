import { useState, type ReactElement } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";

import { ChoiceBar } from "./ChoiceBar";
import { FormTextField } from "./FormTextField";

const CUSTOM = "custom";

interface FormPresetFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  customLabel: string;
  presets: { value: string; label: string }[];
}

/** A number chosen from presets, or typed after choosing "Custom". */
export function FormPresetField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  customLabel,
  presets,
}: FormPresetFieldProps<Values, Output>): ReactElement {
  const { value, onChange } = useController({ control, name }).field;
  const [isCustom, setIsCustom] = useState(!presets.some((preset) => preset.value === value));

  function handleChange(choice: string): void {
    if (choice !== CUSTOM) onChange(choice);
    else if (!isCustom) onChange("");
    setIsCustom(choice === CUSTOM);
  }

  return (
    <>
      <ChoiceBar<string>
        label={label}
        options={[...presets, { value: CUSTOM, label: "Custom" }]}
        value={isCustom ? CUSTOM : value}
        onChange={handleChange}
      />
      {isCustom && (
        <FormTextField control={control} name={name} label={customLabel} inputMode="numeric" />
      )}
    </>
  );
}
