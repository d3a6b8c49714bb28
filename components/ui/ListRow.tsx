import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type AccessibilityProps } from "react-native";

import { SPACING } from "@/constants/layout";
import { useStackedLayout } from "@/hooks/useDeviceUi";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import type { IconName } from "./icon-names";
import { Touchable } from "./Touchable";

export interface ListRowProps extends Pick<AccessibilityProps, "role" | "aria-checked"> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value?: string;
  /** Defaults to a chevron when the row has `onPress`; null shows nothing. */
  accessory?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  value,
  isDestructive = false,
  onPress,
  accessory = onPress && <Icon name="chevronRight" color="secondary" />,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const isStacked = useStackedLayout();
  const valueText = value !== undefined && (
    <AppText variant="subhead" color="secondary" style={!isStacked && styles.value}>
      {value}
    </AppText>
  );
  const content = (
    <>
      {icon && !isStacked && <Icon name={icon} color={isDestructive ? "danger" : "tint"} />}
      <View style={styles.labels}>
        <AppText color={isDestructive ? "danger" : "text"}>{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="secondary">
            {subtitle}
          </AppText>
        )}
        {isStacked && valueText}
      </View>
      {!isStacked && valueText}
      {accessory}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row} {...accessibilityProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: 2,
  },
  labels: { flex: 1, paddingVertical: SPACING.sm },
  value: { maxWidth: "60%", textAlign: "right" },
});
