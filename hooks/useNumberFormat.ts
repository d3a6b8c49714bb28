import { useMemo } from "react";

import {
  formatCompact,
  formatExact,
  formatQuantity,
  resolveNumberStyle,
  type NumberStyle,
} from "@/services/numbers";

import { useEnvironment } from "./useEnvironment";
import { useSetting } from "./useSettings";

export interface NumberFormat {
  style: NumberStyle;
  formatExact(value: number): string;
  formatCompact(value: number): string;
  formatQuantity(value: number, noun: string): string;
}

export function useNumberFormat(): NumberFormat {
  const style = resolveNumberStyle(useSetting("numberFormat"), useEnvironment().regionCode);
  return useMemo(
    () => ({
      style,
      formatExact: (value) => formatExact(value, style),
      formatCompact: (value) => formatCompact(value, style),
      formatQuantity: (value, noun) => formatQuantity(value, noun, style),
    }),
    [style],
  );
}
