import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { RADIUS, SPACING } from "@/constants/layout";
import type { ColorToken } from "@/constants/palette";
import { usePalette } from "@/hooks/usePalette";

import { Touchable } from "./Touchable";

interface PanelProps extends ViewProps {
  background?: ColorToken;
  /** Makes the whole panel a button. */
  onPress?: () => void;
}

export function Panel({
  background = "surface",
  onPress,
  style,
  ...viewProps
}: PanelProps): ReactElement {
  const panelStyle = [styles.panel, { backgroundColor: usePalette()[background] }, style];
  if (onPress) return <Touchable onPress={() => onPress()} style={panelStyle} {...viewProps} />;
  return <View style={panelStyle} {...viewProps} />;
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADIUS.panel, padding: SPACING.lg, gap: SPACING.sm },
});
