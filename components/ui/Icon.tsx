import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ReactElement } from "react";

import { usePalette } from "@/hooks/usePalette";

import { ICON_NAMES, type IconProps } from "./icon-names";

export function Icon({ name, size = 22, color = "tint" }: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <MaterialIcons
      aria-hidden
      name={ICON_NAMES[name].material}
      size={size}
      color={palette[color]}
    />
  );
}
