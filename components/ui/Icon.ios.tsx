import { SymbolView } from "expo-symbols";
import type { ReactElement } from "react";

import { usePalette } from "@/hooks/usePalette";

import { ICON_NAMES, type IconProps } from "./icon-names";

/** SF Symbols fill their box, while Material icons include padding. */
const GLYPH_SCALE = 0.84;

export function Icon({ name, size = 22, color = "tint" }: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <SymbolView
      aria-hidden
      name={ICON_NAMES[name].ios}
      size={size * GLYPH_SCALE}
      tintColor={palette[color]}
      style={{ margin: (size * (1 - GLYPH_SCALE)) / 2 }}
    />
  );
}
