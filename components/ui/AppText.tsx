import { useContext, type ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import type { ColorToken } from "@/constants/palette";
import { TYPE_STYLES, type TypeVariant } from "@/constants/typography";
import { useDeviceUi } from "@/hooks/useDeviceUi";
import { usePalette } from "@/hooks/usePalette";
import { MaxTextScaleContext } from "@/providers/contexts";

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
  const { fontSize, lineHeight, fontWeight } = TYPE_STYLES[variant];
  const maxScale = Math.min(TYPE_STYLES[variant].maxScale, useContext(MaxTextScaleContext));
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
