import { useMemo, type ReactElement } from "react";
import { AccessibilityInfo, Pressable, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { useCounterPress } from "@/hooks/useCounterPress";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { useServices } from "@/hooks/useServices";
import { getMalaPosition } from "@/services/counting";

const MAX_HOLD_MS = 3_600_000;

/** Fills the screen behind the counter. A touch counts on release, so a system swipe counts nothing. */
export function CountingSurface({ malaSize }: { malaSize: number }): ReactElement {
  const { counting, inputs } = useServices();
  const { formatQuantity } = useNumberFormat();
  const tap = useMemo(
    () =>
      Gesture.Tap()
        .withTestId("count-tap")
        .maxDuration(MAX_HOLD_MS)
        .runOnJS(true)
        .onStart(() => counting.addPress("tap")),
    [counting],
  );

  useCounterPress(({ total, isMalaComplete, isStepComplete }) => {
    if (isStepComplete) {
      AccessibilityInfo.announceForAccessibility("Step complete");
    } else if (isMalaComplete) {
      const { malaCount } = getMalaPosition(total, malaSize);
      AccessibilityInfo.announceForAccessibility(`${formatQuantity(malaCount, "mala")} complete`);
    }
  });

  return (
    <>
      {/* For screen readers and keyboards. Its label is constant, so beads are not read out. */}
      <Pressable
        role="button"
        aria-label="Count"
        onPress={inputs.reportKey}
        style={StyleSheet.absoluteFill}
      />
      <GestureDetector gesture={tap}>
        <View testID="counter-surface" collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </>
  );
}
