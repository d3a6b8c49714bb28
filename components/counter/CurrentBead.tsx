import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, type DerivedValue } from "react-native-reanimated";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

import { ARTWORK } from "@/constants/palette";

import type { RingGeometry } from "./ring-geometry";

const HALO_SCALE = 2.4;

interface CurrentBeadProps {
  geometry: RingGeometry;
  turn: DerivedValue<number>;
}

export function CurrentBead({ geometry, turn }: CurrentBeadProps): ReactElement {
  const { size, ringRadius, currentBeadRadius } = geometry;
  const haloRadius = currentBeadRadius * HALO_SCALE;
  const animatedStyle = useAnimatedStyle(() => {
    const angle = 2 * Math.PI * turn.get();
    return {
      transform: [
        { translateX: ringRadius * Math.sin(angle) },
        { translateY: -ringRadius * Math.cos(angle) },
      ],
    };
  });
  const offset = size / 2 - haloRadius;
  return (
    <Animated.View
      testID="current-bead"
      style={[styles.bead, { left: offset, top: offset }, animatedStyle]}
    >
      <Svg width={2 * haloRadius} height={2 * haloRadius}>
        <Defs>
          <RadialGradient id="halo">
            <Stop offset={0.3} stopColor={ARTWORK.glow} stopOpacity={0.6} />
            <Stop offset={1} stopColor={ARTWORK.glow} stopOpacity={0} />
          </RadialGradient>
          <RadialGradient id="currentBead" cx="36%" cy="30%" r="75%">
            <Stop offset={0} stopColor={ARTWORK.beadHighlight} />
            <Stop offset={1} stopColor={ARTWORK.beadShade} />
          </RadialGradient>
        </Defs>
        <Circle cx={haloRadius} cy={haloRadius} r={haloRadius} fill="url(#halo)" />
        <Circle
          cx={haloRadius}
          cy={haloRadius}
          r={currentBeadRadius}
          fill="url(#currentBead)"
          stroke={ARTWORK.beadOutline}
          strokeWidth={1.5}
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bead: { position: "absolute" },
});
