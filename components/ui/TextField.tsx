import type { ReactElement, Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { TYPE_STYLES } from "@/constants/typography";
import { useDeviceUi } from "@/hooks/useDeviceUi";
import { usePalette } from "@/hooks/usePalette";

import { Field, type FieldProps } from "./Field";

export interface TextFieldProps extends TextInputProps, Omit<FieldProps, "children"> {
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps): ReactElement {
  const palette = usePalette();
  const { textScale } = useDeviceUi();
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.secondary}
        selectionColor={palette.tint}
        maxFontSizeMultiplier={TYPE_STYLES.body.maxScale}
        style={[
          styles.input,
          {
            fontSize: TYPE_STYLES.body.fontSize * textScale,
            color: palette.text,
            backgroundColor: palette.fill,
            borderColor: error === undefined ? palette.fill : palette.danger,
          },
        ]}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
  },
});
