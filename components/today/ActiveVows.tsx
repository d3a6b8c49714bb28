import type { ReactElement } from "react";

import { VowSection } from "@/components/vows/VowSection";
import { useLiveData } from "@/hooks/useLiveData";
import { listActiveVows } from "@/services/vows";

export function ActiveVows(): ReactElement {
  return <VowSection title="Vows" vows={listActiveVows(useLiveData())} />;
}
