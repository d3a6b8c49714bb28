import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/layout";

import { AppText } from "./AppText";

export function SheetMessage({ children }: { children: string }): ReactElement {
  return (
    <AppText color="secondary" style={styles.message}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACING.xs, marginBottom: SPACING.xs },
});
