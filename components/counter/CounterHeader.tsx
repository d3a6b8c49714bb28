import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Button, Row } from "@/components/ui";
import { SPACING } from "@/constants/layout";
import { useStackedLayout } from "@/hooks/useDeviceUi";

import { InputStatus } from "./InputStatus";

export function CounterHeader({ mantraName }: { mantraName: string }): ReactElement {
  const router = useRouter();
  const isStacked = useStackedLayout();
  return (
    <Row gap={SPACING.md} style={styles.header}>
      <View style={styles.labels}>
        <AppText role="heading" variant="headline" numberOfLines={isStacked ? 1 : 2}>
          {mantraName}
        </AppText>
        {!isStacked && <InputStatus />}
      </View>
      <Button label="End" variant="tinted" isCompact onPress={() => router.dismissTo("/")} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { pointerEvents: "box-none" },
  labels: { flex: 1, pointerEvents: "none" },
});
