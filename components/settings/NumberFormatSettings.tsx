import type { ReactElement } from "react";

import { ChoiceBar, Panel, SectionTitle } from "@/components/ui";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { useSetting, useUpdateSettings } from "@/hooks/useSettings";

const EXAMPLE_COUNT = 1_080_000;
const OPTIONS = [
  { value: "auto", label: "Automatic" },
  { value: "indian", label: "Indian" },
  { value: "intl", label: "International" },
] as const;

export function NumberFormatSettings(): ReactElement {
  const updateSettings = useUpdateSettings();
  const { formatExact, formatCompact } = useNumberFormat();
  return (
    <>
      <SectionTitle>Numbers</SectionTitle>
      <Panel>
        <ChoiceBar
          label="Number format"
          options={OPTIONS}
          value={useSetting("numberFormat")}
          hint={`${formatExact(EXAMPLE_COUNT)} is shortened to ${formatCompact(EXAMPLE_COUNT)}`}
          onChange={(numberFormat) => updateSettings({ numberFormat })}
        />
      </Panel>
    </>
  );
}
