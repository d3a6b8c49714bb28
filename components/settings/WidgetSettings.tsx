import type { ReactElement } from "react";

import { MantraOptions } from "@/components/mantras/MantraOptions";
import { NoMantraState } from "@/components/mantras/NoMantraState";
import { Banner, RadioRow, SectionTitle } from "@/components/ui";
import { useLiveData } from "@/hooks/useLiveData";
import { useUpdateSettings } from "@/hooks/useSettings";
import { getWidgetMantra } from "@/services/widget";

export function WidgetSettings(): ReactElement {
  const data = useLiveData();
  const updateSettings = useUpdateSettings();
  const selectedId = getWidgetMantra(data)?.id ?? null;
  if (Object.keys(data.mantras).length === 0)
    return <NoMantraState message="The widget counts one mantra from your home screen." />;
  return (
    <>
      <Banner
        icon="widget"
        message="To add it, touch and hold your home screen, choose Widgets, then Smarani. Each tap counts without opening the app."
      />
      <SectionTitle>Mantra to show and count</SectionTitle>
      <MantraOptions
        selectedId={selectedId}
        onSelect={(widgetMantraId) => updateSettings({ widgetMantraId })}
      >
        <RadioRow
          title="None"
          isSelected={selectedId === null}
          onPress={() => updateSettings({ widgetMantraId: null })}
        />
      </MantraOptions>
    </>
  );
}
