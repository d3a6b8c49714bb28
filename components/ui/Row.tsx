import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { SPACING } from "@/constants/layout";

interface RowProps extends ViewProps {
  gap?: number;
  /** Pushes the children to both ends and wraps them when they do not fit. */
  isSpread?: boolean;
}

export function Row({ gap = SPACING.sm, isSpread, style, ...viewProps }: RowProps): ReactElement {
  return (
    <View
      style={[styles.row, isSpread && styles.spread, { columnGap: gap }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", maxWidth: "100%" },
  spread: { justifyContent: "space-between", flexWrap: "wrap" },
});
