interface MalaPosition {
  /** 0 is the sumeru. */
  beadPosition: number;
  malaCount: number;
}

export function getMalaPosition(total: number, malaSize: number): MalaPosition {
  return { beadPosition: total % malaSize, malaCount: Math.floor(total / malaSize) };
}
