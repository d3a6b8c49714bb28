import type { ReactElement } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";

import { toDayKey, toInstant, type DayKey } from "@/services/dates";

import { DateTimeField } from "./DateTimeField";

interface FormDayFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, DayKey>;
  label: string;
  hint?: string;
  latestDay?: DayKey;
}

/** A date picker bound to one DayKey value of a react-hook-form form. */
export function FormDayField<Values extends FieldValues, Output>({
  control,
  name,
  latestDay,
  ...fieldProps
}: FormDayFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeField
      {...fieldProps}
      mode="date"
      value={new Date(toInstant(field.value))}
      maximumDate={latestDay === undefined ? undefined : new Date(toInstant(latestDay))}
      error={fieldState.error?.message}
      onChange={(date) => field.onChange(toDayKey(date))}
    />
  );
}
