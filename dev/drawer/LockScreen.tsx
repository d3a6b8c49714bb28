import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { AppText, Button, IconButton, Panel, Row } from "@/components/ui";
import { SPACING } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

import { simulator } from "../simulator";
import { nowPlaying, pressMediaButton } from "../stand-ins/media-session";

export function LockScreen(): ReactElement {
  const { caption } = useStore(nowPlaying);
  return (
    <View
      testID="lock-screen"
      style={[StyleSheet.absoluteFill, styles.screen, { backgroundColor: usePalette().fill }]}
    >
      <AppText variant="largeTitle">Phone locked</AppText>
      {caption !== null && (
        <Panel style={styles.player}>
          <AppText variant="headline">{caption}</AppText>
          <AppText variant="caption" color="secondary">
            Smarani
          </AppText>
          <Row>
            <IconButton
              icon="pause"
              label="Lock screen pause"
              onPress={() => pressMediaButton("pause")}
            />
            <IconButton
              icon="skip"
              label="Lock screen next"
              onPress={() => pressMediaButton("next")}
            />
          </Row>
        </Panel>
      )}
      <Button label="Unlock" onPress={() => simulator.setState({ isLocked: false })} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { alignItems: "center", justifyContent: "center", gap: SPACING.xl },
  player: { width: 288, alignItems: "center", gap: SPACING.xs },
});
