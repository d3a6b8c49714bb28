import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import type { ColorToken } from "@/constants/palette";
import { TYPE_STYLES, type TypeVariant } from "@/constants/typography";
import { useDeviceUi } from "@/hooks/useDeviceUi";
import { usePalette } from "@/hooks/usePalette";

interface AppTextProps extends TextProps {
  variant?: TypeVariant;
  color?: ColorToken;
  align?: "center" | "right";
}

export function AppText({
  variant = "body",
  color = "text",
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  const { fontSize, lineHeight, fontWeight, maxScale } = TYPE_STYLES[variant];
  const scale = Math.min(useDeviceUi().textScale, maxScale);
  const typeStyle = { fontSize: fontSize * scale, lineHeight: lineHeight * scale, fontWeight };
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[styles.text, typeStyle, { color: palette[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: "100%" },
});
