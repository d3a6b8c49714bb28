import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { usePalette } from "@/hooks/usePalette";

/** The background of a screen. Keeps its content below the status bar. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <SafeAreaView
      edges={["top", "left", "right"]}
      style={[styles.frame, { backgroundColor: usePalette().background }]}
    >
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
