import { useFocusEffect, useIsFocused } from "expo-router";
import { useCallback, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { MediaProblemBanner } from "@/components/counter/MediaProblemBanner";
import { AppText, ListGroup, ListRow, Panel, type IconName } from "@/components/ui";
import { SPACING } from "@/constants/layout";
import { useDeviceUi } from "@/hooks/useDeviceUi";
import { useServices } from "@/hooks/useServices";
import { useSetting } from "@/hooks/useSettings";
import type { ButtonEvent, ButtonSource } from "@/services/inputs";

const VISIBLE_PRESS_COUNT = 6;
const SOURCE_ICONS: Record<ButtonSource, IconName> = {
  media: "earbuds",
  volume: "volume",
  key: "keyboard",
};

export function ButtonTest(): ReactElement {
  const { inputs } = useServices();
  const { KeyCapture } = useDeviceUi();
  const mediaButtons = useSetting("mediaButtons");
  const volumeKeys = useSetting("volumeKeys");
  const isFocused = useIsFocused();
  const [presses, setPresses] = useState<ButtonEvent[]>([]);
  useFocusEffect(
    useCallback(
      () => inputs.startButtonTest((event) => setPresses((earlier) => [event, ...earlier])),
      [inputs],
    ),
  );

  const sourceNotes: Record<ButtonSource, string> = {
    media: mediaButtons ? "Counts even when locked" : "Turn on Media buttons to count with it",
    volume: volumeKeys ? "Counts while the screen is on" : "Turn on Volume keys to count with it",
    key: "Counts while the screen is on",
  };

  return (
    <>
      <MediaProblemBanner />
      <Panel style={styles.summary}>
        <AppText testID="test-press-count" aria-live="polite" variant="figure" color="tint">
          {presses.length}
        </AppText>
        <AppText variant="headline" align="center">
          Press your earbuds, clicker or volume keys
        </AppText>
        <AppText variant="subhead" color="secondary" align="center">
          Each press should appear once. Try it with the phone locked too. Nothing here is added to
          your japa.
        </AppText>
      </Panel>
      {presses.length > 0 && (
        <ListGroup title="Latest presses">
          {presses.slice(0, VISIBLE_PRESS_COUNT).map(({ source, label }, index) => (
            <ListRow
              key={index}
              icon={SOURCE_ICONS[source]}
              title={label}
              subtitle={sourceNotes[source]}
              value={String(presses.length - index)}
            />
          ))}
        </ListGroup>
      )}
      {isFocused && <KeyCapture onKey={inputs.reportKey} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: "center", paddingVertical: SPACING.xl },
});
