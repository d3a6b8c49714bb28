import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";
import { useStackedLayout } from "@/hooks/useDeviceUi";

/** Equal columns that become a vertical stack at large text sizes. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  if (useStackedLayout()) return <View style={styles.stack}>{children}</View>;
  return (
    <View style={styles.columns}>
      {Children.map(children, (child) => child && <View style={styles.column}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  columns: { flexDirection: "row", gap: SPACING.md },
  column: { flex: 1 },
});
