import { useMemo } from "react";

import { createAlmanac, type Almanac } from "@/services/panchanga";

import { useLocation } from "./useLocation";
import { useSetting } from "./useSettings";

export function useAlmanac(): Almanac {
  const { location } = useLocation();
  const tradition = useSetting("tradition");
  return useMemo(() => createAlmanac(location, tradition), [location, tradition]);
}
