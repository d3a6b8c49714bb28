import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

interface ProgressBarProps {
  label: string;
  /** From 0 to 1; larger values fill the bar. */
  fraction: number;
  height?: number;
}

export function ProgressBar({ label, fraction, height = 8 }: ProgressBarProps): ReactElement {
  const palette = usePalette();
  const percent = Math.min(fraction, 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[styles.track, { backgroundColor: palette.tintTrack }]}
    >
      <View
        style={[styles.track, { height, width: `${percent}%`, backgroundColor: palette.tint }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.round, overflow: "hidden" },
});
