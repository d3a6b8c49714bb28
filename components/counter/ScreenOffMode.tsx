import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { AppText, Touchable } from "@/components/ui";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { ARTWORK } from "@/constants/palette";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { useServices } from "@/hooks/useServices";
import { useSessionTotal } from "@/hooks/useSessionTotal";
import { useSetting } from "@/hooks/useSettings";

const HOLD_TO_LEAVE_MS = 1000;

function useLockedInputsMessage(): string {
  const { media, pacing } = useServices().inputs;
  const mediaButtons = useSetting("mediaButtons");
  const { status } = useStore(media.store);
  const { pace, isSuspended } = useStore(pacing.store);
  const names = [
    ...(mediaButtons ? ["earbuds"] : []),
    ...(pace && !isSuspended ? [pace.mode === "auto" ? "auto pace" : "the voice loop"] : []),
  ];
  if (status === "failed" || status === "interrupted" || names.length === 0) {
    return "Nothing counts once the phone locks";
  }
  return `Once locked, count with ${names.join(" and ")}`;
}

interface ScreenOffModeProps {
  staysAwake: boolean;
  onStayAwake: () => void;
  onLeave: () => void;
}

/** A black screen on which touches do not count. */
export function ScreenOffMode({
  staysAwake,
  onStayAwake,
  onLeave,
}: ScreenOffModeProps): ReactElement {
  const volumeKeys = useSetting("volumeKeys");
  const { formatExact } = useNumberFormat();
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar hidden />
      <Pressable
        role="button"
        aria-label="Leave screen-off mode"
        accessibilityActions={[{ name: "activate" }]}
        onAccessibilityAction={onLeave}
        onAccessibilityTap={onLeave}
        delayLongPress={HOLD_TO_LEAVE_MS}
        onLongPress={onLeave}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.labels}>
        <AppText testID="session-total" variant="figure" style={[styles.text, styles.total]}>
          {formatExact(useSessionTotal())}
        </AppText>
        <AppText variant="subhead" style={styles.text}>
          {useLockedInputsMessage()}
        </AppText>
        <AppText variant="caption" style={styles.text}>
          {staysAwake ? "Staying awake for volume keys. Hold to leave" : "Hold to leave"}
        </AppText>
      </View>
      {volumeKeys && !staysAwake && (
        <Touchable onPress={onStayAwake} style={styles.offer}>
          <AppText variant="subhead" style={styles.text}>
            Stay awake for volume keys
          </AppText>
        </Touchable>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: "center",
    padding: SPACING.xl,
    backgroundColor: ARTWORK.screenOffBackground,
  },
  labels: {
    flex: 1,
    maxWidth: "100%",
    justifyContent: "center",
    gap: SPACING.sm,
    pointerEvents: "none",
  },
  text: { color: ARTWORK.screenOffText, textAlign: "center" },
  total: { fontWeight: "200" },
  offer: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: SPACING.xl,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.panel,
    borderColor: ARTWORK.screenOffText,
  },
});
