import type { ReactElement } from "react";

import { Screen } from "@/components/ui";

export default function PracticeRoute(): ReactElement {
  return <Screen title="Practice">{null}</Screen>;
}
