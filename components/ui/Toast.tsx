import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo, Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";
import { useStore } from "zustand";

import { SPACING } from "@/constants/layout";
import { useServices } from "@/hooks/useServices";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Panel } from "./Panel";

/** Clears the tab bar and the counter's controls. */
const BOTTOM_OFFSET = 112;

export function Toast(): ReactElement | null {
  const { notice } = useStore(useServices().notices.store);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (notice) AccessibilityInfo.announceForAccessibility(notice.message);
  }, [notice]);

  if (!notice) return null;
  const toast = (
    <View style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Panel testID="toast" role="status" background="text" style={styles.toast}>
        <Icon name={notice.tone === "error" ? "warning" : "checkCircle"} color="background" />
        <AppText variant="subhead" color="background">
          {notice.message}
        </AppText>
      </Panel>
    </View>
  );
  // iOS presents modal screens above the root view, where they would cover the toast.
  if (Platform.OS !== "ios") return toast;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: SPACING.md,
  },
});
