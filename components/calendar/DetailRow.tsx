import type { ReactElement } from "react";

import { AppText, Row } from "@/components/ui";

export function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row accessible isSpread>
      <AppText variant="subhead" color="secondary">
        {label}
      </AppText>
      <AppText variant="subhead">{value}</AppText>
    </Row>
  );
}
