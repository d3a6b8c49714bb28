import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

const BAR_WEIGHTS = [0.2, 0.35, 0.6, 0.45, 0.8, 0.65, 1, 0.7, 0.85, 0.5, 0.6, 0.3, 0.2];
const BAR_WIDTH = 5;

/** Shows the microphone's `level`, from 0 to 1. */
export function LevelMeter({ level }: { level: number }): ReactElement {
  const palette = usePalette();
  const backgroundColor = level > 0 ? palette.tint : palette.chartMuted;
  return (
    <View testID="recording-level" aria-hidden style={styles.meter}>
      {BAR_WEIGHTS.map((weight, index) => (
        <View
          key={index}
          style={[styles.bar, { backgroundColor, height: `${Math.min(1, level) * weight * 100}%` }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { height: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  bar: { width: BAR_WIDTH, minHeight: BAR_WIDTH, borderRadius: RADIUS.round },
});
