import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

import { AppText } from "./AppText";
import { Field } from "./Field";
import { Touchable } from "./Touchable";

interface ChoiceBarProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  hint?: string;
}

/** A labelled single choice among a few short options. */
export function ChoiceBar<Value>({
  label,
  options,
  value,
  onChange,
  hint,
}: ChoiceBarProps<Value>): ReactElement {
  const palette = usePalette();
  return (
    <Field label={label} hint={hint}>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.bar, { backgroundColor: palette.fill }]}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.option, isSelected && { backgroundColor: palette.tint }]}
            >
              <AppText variant="subheadBold" color={isSelected ? "onTint" : "text"} align="center">
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", flexWrap: "wrap", borderRadius: RADIUS.field },
  option: {
    flexGrow: 1,
    minWidth: 60,
    maxWidth: "100%",
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.field,
  },
});
