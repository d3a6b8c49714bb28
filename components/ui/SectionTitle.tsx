import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/layout";

import { AppText } from "./AppText";

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="captionBold"
      color="secondary"
      style={styles.title}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
