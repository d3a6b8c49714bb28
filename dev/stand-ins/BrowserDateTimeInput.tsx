import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { ReactElement } from "react";
import { useColorScheme } from "react-native";

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/layout";
import type { DateTimeInputProps } from "@/device/ui";
import { toDayKey } from "@/services/dates";

/** The native picker renders nothing in a browser. */
export function BrowserDateTimeInput({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  colors,
  onChange,
}: DateTimeInputProps): ReactElement {
  function handleChange(text: string): void {
    const date = parseISO(mode === "date" ? `${text}T12:00` : `${toDayKey(value)}T${text}`);
    // The input reports partial values, such as year 0002, while the user is typing.
    if (text !== "" && date.getFullYear() >= 1000) onChange(date);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={mode === "date" ? toDayKey(value) : format(value, "HH:mm")}
      min={minimumDate && toDayKey(minimumDate)}
      max={maximumDate && toDayKey(maximumDate)}
      onChange={(event) => handleChange(event.target.value)}
      style={{
        minHeight: MIN_TOUCH_SIZE,
        padding: `0 ${SPACING.md}px`,
        border: "none",
        borderRadius: RADIUS.field,
        font: "17px system-ui, sans-serif",
        color: colors.text,
        background: colors.fill,
        colorScheme: useColorScheme() === "dark" ? "dark" : "light",
      }}
    />
  );
}
