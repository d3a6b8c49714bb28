import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { MantraOptions } from "@/components/mantras/MantraOptions";
import { AppText, Button, Icon, ListRow, Sheet, Touchable } from "@/components/ui";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { useCountingState, useLiveData } from "@/hooks/useLiveData";
import { getMalaPosition } from "@/services/counting";
import { findRecord, type Mantra } from "@/services/database";
import { findContinuableSession } from "@/services/mantras";

export function StartJapa({ defaultMantra }: { defaultMantra: Mantra }): ReactElement {
  const router = useRouter();
  const { mantras } = useLiveData();
  const continuable = findContinuableSession(useCountingState());
  const [chosenId, setChosenId] = useState<string>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const mantra = findRecord(mantras, chosenId ?? continuable?.mantraId) ?? defaultMantra;
  const label =
    continuable?.mantraId === mantra.id
      ? `Resume at bead ${getMalaPosition(continuable.count, mantra.malaSize).beadPosition}`
      : "Start japa";

  function openCounter(): void {
    setChosenId(undefined);
    router.navigate({ pathname: "/counter/[mantraId]", params: { mantraId: mantra.id } });
  }

  function chooseMantra(mantraId: string | undefined): void {
    setChosenId(mantraId);
    setIsPickerOpen(false);
    if (mantraId === undefined) router.navigate("/edit/mantra");
  }

  return (
    <>
      <Button label={label} onPress={openCounter} />
      <Touchable
        aria-label={`${mantra.name}. Change mantra`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.switcher}
      >
        <AppText variant="subhead" color="secondary" numberOfLines={1}>
          {mantra.name}
        </AppText>
        <Icon name="chevronDown" size={18} color="secondary" />
      </Touchable>
      {isPickerOpen && (
        <Sheet title="Choose a mantra" onClose={() => setIsPickerOpen(false)}>
          <MantraOptions selectedId={mantra.id} onSelect={chooseMantra}>
            <ListRow icon="add" title="New mantra" onPress={() => chooseMantra(undefined)} />
          </MantraOptions>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  switcher: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.md,
  },
});
