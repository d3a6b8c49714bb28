import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from "react-native-reanimated";

interface ArcRevealProps {
  size: number;
  /** How much of the circle to show, clockwise from the top, from 0 to 1. */
  turn: DerivedValue<number>;
  children: ReactNode;
}

/**
 * One half of the reveal: a half-square window rotates into view while its content rotates back.
 * Only transforms change, so the content is never redrawn.
 */
function HalfReveal({
  size,
  turn,
  side,
  children,
}: ArcRevealProps & { side: "left" | "right" }): ReactElement {
  const oppositeSide = side === "right" ? "left" : "right";
  const startTurn = side === "right" ? 0 : 0.5;
  const degrees = useDerivedValue(() => (clamp(turn.get() - startTurn, 0, 0.5) - 0.5) * 360);
  const windowStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-degrees.get()}deg` }],
  }));
  const half = { width: size / 2, height: size };
  return (
    <View style={[styles.window, half, { [side]: 0 }]}>
      <Animated.View style={[styles.window, half, { transformOrigin: oppositeSide }, windowStyle]}>
        <Animated.View
          style={[styles.content, { [side]: 0, width: size, height: size }, contentStyle]}
        >
          {children}
        </Animated.View>
      </Animated.View>
    </View>
  );
}

export function ArcReveal(props: ArcRevealProps): ReactElement {
  return (
    <>
      <HalfReveal side="right" {...props} />
      <HalfReveal side="left" {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  window: { position: "absolute", top: 0, overflow: "hidden" },
  content: { position: "absolute", top: 0 },
});
