import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText, Icon, Row, Touchable } from "@/components/ui";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { useLocation } from "@/hooks/useLocation";
import { usePalette } from "@/hooks/usePalette";

export function LocationButton(): ReactElement {
  const router = useRouter();
  const palette = usePalette();
  const { name } = useLocation();
  return (
    <Touchable
      aria-label={`${name}, change place`}
      onPress={() => router.navigate("/edit/location")}
      style={styles.target}
    >
      <Row gap={SPACING.xs} style={[styles.capsule, { backgroundColor: palette.surface }]}>
        <Icon name="location" size={18} />
        <AppText variant="subheadBold" numberOfLines={1}>
          {name}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: "100%", justifyContent: "center" },
  capsule: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.round,
  },
});
