import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";

import { AppText } from "./AppText";
import { Button, type ButtonProps } from "./Button";
import { Icon } from "./Icon";
import type { IconName } from "./icon-names";
import { Panel } from "./Panel";
import { Row } from "./Row";

interface BannerProps {
  message: string;
  tone?: "info" | "error";
  icon?: IconName;
  actions?: Pick<ButtonProps, "label" | "onPress">[];
}

/** A message that stays on screen until its cause is resolved. */
export function Banner({ message, tone = "info", icon, actions = [] }: BannerProps): ReactElement {
  const isError = tone === "error";
  return (
    <Panel background={isError ? "dangerWash" : "tintWash"} style={styles.banner}>
      <Row gap={SPACING.md}>
        <Icon name={icon ?? (isError ? "warning" : "info")} color={isError ? "danger" : "tint"} />
        <AppText role={isError ? "alert" : undefined} variant="subhead">
          {message}
        </AppText>
      </Row>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} variant="plain" isCompact {...action} />
          ))}
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  banner: { gap: 0, paddingVertical: SPACING.md },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    marginBottom: -SPACING.sm,
    marginRight: -SPACING.sm,
  },
});
