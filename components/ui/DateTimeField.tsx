import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { DateTimeInputProps } from "@/device/ui";
import { useDeviceUi } from "@/hooks/useDeviceUi";
import { useEnvironment } from "@/hooks/useEnvironment";
import { usePalette } from "@/hooks/usePalette";
import { formatShortDate, formatTime, toDayKey } from "@/services/dates";

import { Field, type FieldProps } from "./Field";

type DateTimeFieldProps = Omit<DateTimeInputProps, "colors" | "displayValue"> &
  Pick<FieldProps, "hint" | "error">;

export function DateTimeField({ hint, error, ...inputProps }: DateTimeFieldProps): ReactElement {
  const { DateTimeInput } = useDeviceUi();
  const { uses24HourClock } = useEnvironment();
  const palette = usePalette();
  const { mode, value, label } = inputProps;
  const displayValue =
    mode === "date" ? formatShortDate(toDayKey(value)) : formatTime(value, uses24HourClock);
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={styles.input}>
        <DateTimeInput {...inputProps} displayValue={displayValue} colors={palette} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { alignItems: "flex-start" },
});
