import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { ARTWORK } from "@/constants/palette";
import { useStackedLayout } from "@/hooks/useDeviceUi";
import type { ObservanceType } from "@/services/panchanga";

import { MARKER_BY_TYPE } from "./markers";

const SIZE = 44;
const DISC_RADIUS = 12;
const FIXED_MOON_PHASES: Partial<Record<ObservanceType, number>> = { Purnima: 0.5, Amavasya: 1 };

/** Returns the outline of the lit part: half of the limb, then back along the terminator. */
function getLitPath(phase: number): string {
  const isWaxing = phase <= 0.5;
  const terminatorRadius = DISC_RADIUS * Math.cos(2 * Math.PI * phase);
  const isGibbous = terminatorRadius < 0;
  const limb = `A${DISC_RADIUS} ${DISC_RADIUS} 0 0 ${Number(isWaxing)} 0 ${DISC_RADIUS}`;
  const terminator = `A${Math.abs(terminatorRadius).toFixed(2)} ${DISC_RADIUS} 0 0 ${Number(isWaxing === isGibbous)} 0 ${-DISC_RADIUS}`;
  return `M0 ${-DISC_RADIUS}${limb}${terminator}Z`;
}

function Moon({ phase }: { phase: number }): ReactElement {
  return (
    <>
      <Circle r={DISC_RADIUS - 0.5} fill={ARTWORK.moonDark} stroke={ARTWORK.moonOutline} />
      <Path d={getLitPath(phase)} fill={ARTWORK.moonLit} />
    </>
  );
}

const SYMBOLS: Partial<Record<ObservanceType, ReactElement>> = {
  Eclipse: (
    <>
      <Circle r={DISC_RADIUS} fill={ARTWORK.glow} />
      <Circle cx={1.5} cy={-1} r={DISC_RADIUS - 2} fill={ARTWORK.nightSky} />
    </>
  ),
  Festival: (
    <>
      <Path d="M0 -14C5 -8 6 -2 0 0C-6 -2 -5 -8 0 -14Z" fill={ARTWORK.moonLit} />
      <Path d="M-13 2H13C11 10 5 12 0 12C-5 12 -11 10 -13 2Z" fill={ARTWORK.glow} />
    </>
  ),
  Sankranti: (
    <>
      <Circle r={7.5} fill={ARTWORK.glow} />
      <Circle
        r={12.5}
        fill="none"
        stroke={ARTWORK.glow}
        strokeWidth={4}
        strokeDasharray="1.6 4.945"
      />
    </>
  ),
};

const STAR = <Path d="M0 -13Q2 -2 13 0Q2 2 0 13Q-2 2 -13 0Q-2 -2 0 -13Z" fill={ARTWORK.moonLit} />;

interface ObservanceArtworkProps {
  /** Omit to draw the day's moon. */
  type?: ObservanceType;
  moonPhase: number;
}

function getSymbol({ type, moonPhase }: ObservanceArtworkProps): ReactElement {
  if (!type) return <Moon phase={moonPhase} />;
  if (MARKER_BY_TYPE[type] === "markerYoga") return STAR;
  return SYMBOLS[type] ?? <Moon phase={FIXED_MOON_PHASES[type] ?? moonPhase} />;
}

/** Decoration, which gives its space to the text at large text sizes. */
export function ObservanceArtwork(props: ObservanceArtworkProps): ReactElement | null {
  if (useStackedLayout()) return null;
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        <Circle r={SIZE / 2} fill={ARTWORK.nightSky} />
        {getSymbol(props)}
      </Svg>
    </View>
  );
}
