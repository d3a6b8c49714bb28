import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { usePalette } from "@/hooks/usePalette";

const SIZE = 56;
const RING_RADIUS = 26;
const BEAD_SPACING = (2 * Math.PI * RING_RADIUS) / 27;

/** A small ring of beads around a short label. */
export function BeadEmblem({
  label,
  isEarned,
}: {
  label: string;
  isEarned: boolean;
}): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.emblem}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle
          cx={SIZE / 2}
          cy={SIZE / 2}
          r={RING_RADIUS}
          fill="none"
          stroke={isEarned ? palette.tint : palette.chartMuted}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeDasharray={[0.01, BEAD_SPACING - 0.01]}
        />
      </Svg>
      <Text
        maxFontSizeMultiplier={1}
        style={[
          styles.label,
          {
            fontSize: label.length > 4 ? 11 : 15,
            color: isEarned ? palette.tint : palette.secondary,
          },
        ]}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center" },
  label: { fontWeight: "700" },
});
