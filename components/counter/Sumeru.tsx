import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from "react-native-svg";

import { ARTWORK } from "@/constants/palette";

import type { RingGeometry } from "./ring-geometry";

const TASSEL_PATH = [-8, -5.4, -2.7, 0, 2.7, 5.4, 8]
  .map((tipX) => `M${tipX / 5} -14Q${tipX / 3} -24 ${tipX} ${-37 + Math.abs(tipX) / 4}`)
  .join("");

/** The head bead and its tassel. In the drawing's units the bead has radius 10. */
export function Sumeru({ geometry }: { geometry: RingGeometry }): ReactElement {
  const { size, ringRadius, sumeruRadius } = geometry;
  const position = { left: size / 2 - sumeruRadius, top: size / 2 - ringRadius - 4 * sumeruRadius };
  return (
    <Svg
      width={2 * sumeruRadius}
      height={5 * sumeruRadius}
      viewBox="-10 -40 20 50"
      style={[styles.sumeru, position]}
    >
      <Defs>
        <RadialGradient id="sumeru" cx="36%" cy="30%" r="75%">
          <Stop offset={0} stopColor={ARTWORK.sumeruHighlight} />
          <Stop offset={1} stopColor={ARTWORK.sumeruShade} />
        </RadialGradient>
      </Defs>
      <Path
        d={TASSEL_PATH}
        stroke={ARTWORK.tassel}
        strokeWidth={1.7}
        strokeLinecap="round"
        fill="none"
      />
      <Circle cy={-12.5} r={3.4} fill={ARTWORK.glow} />
      <Circle r={10} fill="url(#sumeru)" />
    </Svg>
  );
}

const styles = StyleSheet.create({
  sumeru: { position: "absolute" },
});
