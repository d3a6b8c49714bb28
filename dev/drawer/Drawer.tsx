import { useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText, Icon, IconButton, Row, Touchable } from "@/components/ui";
import { SPACING } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

import { Buttons } from "./Buttons";
import { Conditions } from "./Conditions";
import { HomeScreenWidget } from "./HomeScreenWidget";
import { SampleData } from "./SampleData";
import { ScheduledReminders } from "./ScheduledReminders";

export function Drawer(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const palette = usePalette();

  if (!isOpen) {
    return (
      <Touchable
        testID="simulator-handle"
        aria-label="Simulated phone"
        onPress={() => setIsOpen(true)}
        style={[styles.handle, { backgroundColor: palette.fill }]}
      >
        <Icon name="phone" size={12} color="secondary" />
      </Touchable>
    );
  }
  return (
    <View
      testID="simulator"
      style={[
        styles.drawer,
        { backgroundColor: palette.background, borderColor: palette.separator },
      ]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Row isSpread>
          <AppText variant="title">Simulated phone</AppText>
          <IconButton icon="close" label="Close simulated phone" onPress={() => setIsOpen(false)} />
        </Row>
        <Buttons />
        <Conditions />
        <HomeScreenWidget />
        <SampleData />
        <ScheduledReminders />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  // Narrower than the screens' margin, so it covers no content.
  handle: {
    position: "absolute",
    right: 0,
    top: "18%",
    width: 14,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderTopLeftRadius: SPACING.sm,
    borderBottomLeftRadius: SPACING.sm,
  },
  drawer: { position: "absolute", top: 0, right: 0, bottom: 0, width: 300, borderLeftWidth: 1 },
  content: { padding: SPACING.md, gap: SPACING.md },
});
