import type { ReactElement } from "react";
import Svg, { Circle, Path } from "react-native-svg";

import type { RingGeometry } from "./ring-geometry";

interface BeadStrandProps {
  geometry: RingGeometry;
  path: string;
  shade: string;
  highlight: string;
}

/** All beads as one path, shaded by redrawing it smaller. The element count is independent of the mala size. */
export function BeadStrand({ geometry, path, shade, highlight }: BeadStrandProps): ReactElement {
  const { size, ringRadius, beadRadius } = geometry;
  const layerCount = Math.min(16, Math.ceil(beadRadius * 1.2));
  const depths = Array.from({ length: layerCount }, (_, index) => (index + 1) / (layerCount + 1));
  return (
    <Svg width={size} height={size}>
      <Circle
        cx={size / 2}
        cy={size / 2}
        r={ringRadius}
        stroke={shade}
        strokeWidth={1}
        fill="none"
      />
      <Path d={path} stroke={shade} strokeWidth={2 * beadRadius} strokeLinecap="round" />
      {depths.map((depth) => (
        <Path
          key={depth}
          d={path}
          stroke={highlight}
          strokeOpacity={Math.min(0.6, 2.2 / layerCount)}
          strokeWidth={2 * beadRadius * (1 - 0.85 * depth)}
          strokeLinecap="round"
          transform={`translate(${-0.3 * beadRadius * depth} ${-0.38 * beadRadius * depth})`}
        />
      ))}
    </Svg>
  );
}
