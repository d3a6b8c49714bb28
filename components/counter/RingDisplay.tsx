import { useState, type ReactElement } from "react";
import { StyleSheet, Text, View, type LayoutChangeEvent } from "react-native";

import { useNumberFormat } from "@/hooks/useNumberFormat";
import { usePalette } from "@/hooks/usePalette";
import { useSessionTotal } from "@/hooks/useSessionTotal";
import { getMalaPosition } from "@/services/counting";
import { pluralize } from "@/services/numbers";

import { BeadRing } from "./BeadRing";

const MAX_RING_SIZE = 680;
/** The tassel extends above the ring's square. */
const HEIGHT_TO_SIZE_RATIO = 1.1;

interface RingDisplayProps {
  malaSize: number;
  /** False in landscape, where the totals stand beside the ring. */
  showsTotals: boolean;
}

/** The ring, as large as its space allows, around the count. The text scales with the ring. */
export function RingDisplay({ malaSize, showsTotals }: RingDisplayProps): ReactElement {
  const palette = usePalette();
  const { formatExact } = useNumberFormat();
  const total = useSessionTotal();
  const [size, setSize] = useState(0);
  const { beadPosition, malaCount } = getMalaPosition(total, malaSize);
  const captionSize = Math.max(14, size * 0.04);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const available = Math.min(layout.width, layout.height / HEIGHT_TO_SIZE_RATIO, MAX_RING_SIZE);
    // An even size keeps the seam between the ring's halves on a pixel boundary.
    setSize(2 * Math.floor(available / 2));
  }

  return (
    <View onLayout={handleLayout} style={styles.container}>
      {size > 0 && (
        <View style={styles.ring}>
          <BeadRing size={size} malaSize={malaSize} total={total} />
        </View>
      )}
      <View accessible style={styles.figures}>
        <Text
          testID="bead-position"
          maxFontSizeMultiplier={1}
          style={[styles.position, { fontSize: Math.max(32, size * 0.24), color: palette.text }]}
        >
          {beadPosition}
        </Text>
        <Text
          maxFontSizeMultiplier={1.3}
          style={{ fontSize: captionSize, color: palette.secondary }}
        >
          {total > 0 && beadPosition === 0 ? "Mala complete" : `of ${malaSize}`}
        </Text>
        {showsTotals && (
          <Text
            maxFontSizeMultiplier={1.3}
            style={[
              styles.totals,
              { fontSize: captionSize * 1.1, marginTop: size * 0.035, color: palette.tint },
            ]}
          >
            <Text testID="mala-count">{formatExact(malaCount)}</Text> {pluralize("mala", malaCount)}{" "}
            · <Text testID="session-total">{formatExact(total)}</Text>
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  ring: { position: "absolute" },
  figures: { alignItems: "center" },
  position: { fontWeight: "200", fontVariant: ["tabular-nums"] },
  totals: { fontWeight: "600", fontVariant: ["tabular-nums"] },
});
