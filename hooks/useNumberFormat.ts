import { useMemo } from "react";

import {
  formatCompact,
  formatExact,
  pluralize,
  resolveNumberStyle,
  type NumberStyle,
} from "@/services/numbers";

import { useEnvironment } from "./useEnvironment";
import { useSettings } from "./useSettings";

export interface NumberFormat {
  style: NumberStyle;
  formatExact(value: number): string;
  formatCompact(value: number): string;
  /** "1 mala", "1,728 repetitions" */
  formatQuantity(value: number, noun: string): string;
}

export function useNumberFormat(): NumberFormat {
  const style = resolveNumberStyle(useSettings().numberFormat, useEnvironment().regionCode);
  return useMemo(
    () => ({
      style,
      formatExact: (value) => formatExact(value, style),
      formatCompact: (value) => formatCompact(value, style),
      formatQuantity: (value, noun) => `${formatExact(value, style)} ${pluralize(noun, value)}`,
    }),
    [style],
  );
}
