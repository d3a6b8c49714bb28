import type { ReactElement } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";

import { ChoiceBar } from "./ChoiceBar";

interface FormChoiceBarProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  options: readonly { value: string; label: string }[];
}

/** A ChoiceBar bound to one value of a react-hook-form form. */
export function FormChoiceBar<Values extends FieldValues, Output>({
  control,
  name,
  ...barProps
}: FormChoiceBarProps<Values, Output>): ReactElement {
  const { value, onChange } = useController({ control, name }).field;
  return <ChoiceBar<string> {...barProps} value={value} onChange={onChange} />;
}
