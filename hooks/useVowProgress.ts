import { useMemo } from "react";

import type { Totals, Vow } from "@/services/database";
import { getVowProgress, type VowProgress } from "@/services/vows";

import { useEnvironment } from "./useEnvironment";

export function useVowProgress(vow: Vow, totals: Totals): VowProgress {
  const { today } = useEnvironment();
  return useMemo(() => getVowProgress(vow, totals, today), [vow, totals, today]);
}
