import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { ListGroup, ListRow, SwitchRow, type IconName } from "@/components/ui";
import { useSetting, useUpdateSettings } from "@/hooks/useSettings";

interface SettingSwitchProps {
  setting: "mediaButtons" | "volumeKeys" | "haptics" | "bell" | "tickSound";
  icon: IconName;
  title: string;
  subtitle: string;
}

function SettingSwitch({ setting, ...rowProps }: SettingSwitchProps): ReactElement {
  const updateSettings = useUpdateSettings();
  return (
    <SwitchRow
      {...rowProps}
      isOn={useSetting(setting)}
      onChange={(isOn) => updateSettings({ [setting]: isOn })}
    />
  );
}

export function CountingSettings(): ReactElement {
  const router = useRouter();
  return (
    <>
      <ListGroup title="Ways to count">
        <SettingSwitch
          setting="mediaButtons"
          icon="earbuds"
          title="Media buttons"
          subtitle="Earbuds and clickers, even when locked. Pauses other apps’ sound."
        />
        <SettingSwitch
          setting="volumeKeys"
          icon="volume"
          title="Volume keys"
          subtitle="While the counter is on screen"
        />
        <ListRow
          icon="checkCircle"
          title="Test your buttons"
          onPress={() => router.navigate("/settings/buttons")}
        />
      </ListGroup>
      <ListGroup title="Feel and sound">
        <SettingSwitch
          setting="haptics"
          icon="haptics"
          title="Haptic feedback"
          subtitle="A tick for a count, a pulse for a mala"
        />
        <SettingSwitch
          setting="bell"
          icon="bell"
          title="Bell"
          subtitle="At the end of a mala or a routine step"
        />
        <SettingSwitch
          setting="tickSound"
          icon="sound"
          title="Tick sound"
          subtitle="A soft click for every count"
        />
      </ListGroup>
    </>
  );
}
