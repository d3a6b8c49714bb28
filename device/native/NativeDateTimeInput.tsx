import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";
import { Platform, Pressable, StyleSheet, Text } from "react-native";

import { MIN_TOUCH_SIZE, PRESSED_OPACITY, RADIUS, SPACING } from "@/constants/layout";
import { TYPE_STYLES } from "@/constants/typography";

import type { DateTimeInputProps } from "../ui";

/** iOS draws its own compact control; Android has only a dialog, so a button opens it. */
export function NativeDateTimeInput({
  label,
  displayValue,
  colors,
  onChange,
  ...pickerProps
}: DateTimeInputProps): ReactElement {
  const onValueChange = (_event: unknown, date: Date): void => onChange(date);

  if (Platform.OS === "ios") {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        accentColor={colors.tint}
        accessibilityLabel={label}
        onValueChange={onValueChange}
      />
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${displayValue}`}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, onValueChange })}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: colors.fill, opacity: pressed ? PRESSED_OPACITY : 1 },
      ]}
    >
      <Text style={[styles.value, { color: colors.text }]}>{displayValue}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.field,
  },
  value: { fontSize: TYPE_STYLES.body.fontSize },
});
