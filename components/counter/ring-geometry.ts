/** Closer beads than this are laid in several strands, so that each stays distinct. */
const MIN_BEAD_SPACING = 3.5;

/** Lengths are in points. A "turn" is a clockwise fraction of the circle from the sumeru. */
export interface RingGeometry {
  size: number;
  malaSize: number;
  ringRadius: number;
  beadRadius: number;
  currentBeadRadius: number;
  sumeruRadius: number;
  strandCount: number;
  /** The gap on each side of the sumeru. */
  gapTurn: number;
  beadTurn: number;
}

export function getRingGeometry(size: number, malaSize: number): RingGeometry {
  const ringRadius = size * 0.425;
  const sumeruRadius = size * 0.03;
  const circumference = 2 * Math.PI * ringRadius;
  const gapTurn = (sumeruRadius * 1.15) / circumference;
  const beadTurn = (1 - 2 * gapTurn) / malaSize;
  const spacing = beadTurn * circumference;
  const strandCount = Math.min(4, Math.ceil(MIN_BEAD_SPACING / spacing));
  const beadRadius = Math.min(spacing * strandCount * 0.49, size * 0.036);
  const currentBeadRadius = Math.max(beadRadius * 1.35, size * 0.027);
  return {
    size,
    malaSize,
    ringRadius,
    beadRadius,
    currentBeadRadius,
    sumeruRadius,
    strandCount,
    gapTurn,
    beadTurn,
  };
}

/** Returns the turn of bead `position`, from 1 to the mala size; 0 is the sumeru. */
export function getBeadTurn({ gapTurn, beadTurn }: RingGeometry, position: number): number {
  return position === 0 ? 0 : gapTurn + (position - 0.5) * beadTurn;
}

/** Returns a path with a tiny segment at each bead. Stroked with round caps, each is a disc. */
export function getBeadsPath(geometry: RingGeometry): string {
  const { size, malaSize, ringRadius, beadRadius, strandCount } = geometry;
  return Array.from({ length: malaSize }, (_, index) => {
    const angle = 2 * Math.PI * getBeadTurn(geometry, index + 1);
    const radius = ringRadius + ((index % strandCount) - (strandCount - 1) / 2) * beadRadius * 2;
    const x = size / 2 + radius * Math.sin(angle);
    const y = size / 2 - radius * Math.cos(angle);
    return `M${x.toFixed(2)} ${y.toFixed(2)}h0.01`;
  }).join("");
}
