import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";
import { useStackedLayout } from "@/hooks/useDeviceUi";

import { AppText } from "./AppText";
import { BeadEmblem } from "./BeadEmblem";
import { Panel } from "./Panel";

interface EmblemPanelProps {
  emblem: string;
  title: string;
  message: string;
  onPress?: () => void;
}

export function EmblemPanel({ emblem, title, message, onPress }: EmblemPanelProps): ReactElement {
  const isStacked = useStackedLayout();
  return (
    <Panel background="tintWash" onPress={onPress} style={!isStacked && styles.sideBySide}>
      <BeadEmblem label={emblem} isEarned />
      <View style={styles.labels}>
        <AppText variant="headline">{title}</AppText>
        <AppText variant="subhead" color="secondary">
          {message}
        </AppText>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
  labels: { flexShrink: 1 },
});
