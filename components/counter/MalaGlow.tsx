import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

import { ARTWORK } from "@/constants/palette";
import { useCounterPress } from "@/hooks/useCounterPress";

import type { RingGeometry } from "./ring-geometry";

/** Position of the ring along the glow's radius. */
const RING_OFFSET = 0.77;

// A fade is not motion, and it carries meaning, so it plays under reduced motion too.
const FADE_IN = { duration: 250, reduceMotion: ReduceMotion.Never };
const FADE_OUT = {
  duration: 2600,
  easing: Easing.in(Easing.quad),
  reduceMotion: ReduceMotion.Never,
};

export function MalaGlow({ geometry }: { geometry: RingGeometry }): ReactElement {
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useCounterPress(({ isMalaComplete }) => {
    if (isMalaComplete)
      opacity.set(
        withSequence(ReduceMotion.Never, withTiming(1, FADE_IN), withTiming(0, FADE_OUT)),
      );
  });

  const radius = geometry.ringRadius / RING_OFFSET;
  const offset = geometry.size / 2 - radius;
  return (
    <Animated.View
      testID="mala-glow"
      style={[styles.glow, { left: offset, top: offset }, animatedStyle]}
    >
      <Svg width={2 * radius} height={2 * radius}>
        <Defs>
          <RadialGradient id="glow">
            <Stop offset={0.45} stopColor={ARTWORK.glow} stopOpacity={0} />
            <Stop offset={0.65} stopColor={ARTWORK.glow} stopOpacity={0.16} />
            <Stop offset={RING_OFFSET} stopColor={ARTWORK.glow} stopOpacity={0.45} />
            <Stop offset={0.88} stopColor={ARTWORK.glow} stopOpacity={0.14} />
            <Stop offset={1} stopColor={ARTWORK.glow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={radius} cy={radius} r={radius} fill="url(#glow)" />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  glow: { position: "absolute" },
});
