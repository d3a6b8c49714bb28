import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

import { AppText } from "./AppText";
import { Button, type ButtonProps } from "./Button";
import { Icon } from "./Icon";
import type { IconName } from "./icon-names";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <View style={[styles.icon, { backgroundColor: palette.tintWash }]}>
        <Icon name={icon} size={36} />
      </View>
      <AppText role="heading" aria-level={2} variant="title" align="center">
        {title}
      </AppText>
      <AppText variant="subhead" color="secondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: "100%",
    maxWidth: 360,
    alignSelf: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  icon: { alignSelf: "center", padding: 20, marginBottom: SPACING.sm, borderRadius: RADIUS.round },
  message: { marginBottom: SPACING.md },
});
