import { memo, useLayoutEffect, useMemo, type ReactElement } from "react";
import { View } from "react-native";
import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from "react-native-reanimated";

import { ARTWORK } from "@/constants/palette";
import { usePalette } from "@/hooks/usePalette";
import { getMalaPosition } from "@/services/counting";

import { ArcReveal } from "./ArcReveal";
import { BeadStrand } from "./BeadStrand";
import { CurrentBead } from "./CurrentBead";
import { MalaGlow } from "./MalaGlow";
import { getBeadsPath, getBeadTurn, getRingGeometry, type RingGeometry } from "./ring-geometry";
import { Sumeru } from "./Sumeru";

const GLIDE = { duration: 180, easing: Easing.out(Easing.cubic) };

/** Renders once for a geometry. A press changes only `turn`, which drives transforms. */
const RingArtwork = memo(function RingArtwork({
  geometry,
  turn,
}: {
  geometry: RingGeometry;
  turn: DerivedValue<number>;
}): ReactElement {
  const palette = usePalette();
  const { size } = geometry;
  const path = getBeadsPath(geometry);
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MalaGlow geometry={geometry} />
      <View>
        <BeadStrand
          geometry={geometry}
          path={path}
          shade={palette.beadPendingShade}
          highlight={palette.beadPendingHighlight}
        />
      </View>
      <ArcReveal size={size} turn={turn}>
        <BeadStrand
          geometry={geometry}
          path={path}
          shade={ARTWORK.beadShade}
          highlight={ARTWORK.beadHighlight}
        />
      </ArcReveal>
      <CurrentBead geometry={geometry} turn={turn} />
      <Sumeru geometry={geometry} />
    </View>
  );
});

interface BeadRingProps {
  size: number;
  malaSize: number;
  total: number;
}

export function BeadRing({ size, malaSize, total }: BeadRingProps): ReactElement {
  const geometry = useMemo(() => getRingGeometry(size, malaSize), [size, malaSize]);
  const { beadPosition, malaCount } = getMalaPosition(total, malaSize);
  const targetTurns = malaCount + getBeadTurn(geometry, beadPosition);

  const totalTurns = useSharedValue(targetTurns);
  useLayoutEffect(() => {
    // One press can cross many malas; the bead goes round once at most.
    if (Math.abs(targetTurns - totalTurns.get()) > 1) totalTurns.set(Math.max(0, targetTurns - 1));
    totalTurns.set(withTiming(targetTurns, GLIDE));
  }, [targetTurns, totalTurns]);

  // A finished mala stays fully lit until the next press.
  const turn = useDerivedValue(
    () => totalTurns.get() - Math.max(0, Math.ceil(totalTurns.get()) - 1),
  );
  return <RingArtwork geometry={geometry} turn={turn} />;
}
