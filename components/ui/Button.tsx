import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import type { ColorToken } from "@/constants/palette";
import { usePalette } from "@/hooks/usePalette";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import type { IconName } from "./icon-names";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { background: "tint", foreground: "onTint" },
  tinted: { background: "tintWash", foreground: "tint" },
  destructive: { background: "dangerWash", foreground: "danger" },
  plain: { background: null, foreground: "tint" },
} satisfies Record<string, { background: ColorToken | null; foreground: ColorToken }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  disabled?: boolean;
  /** Accessible name, when `label` alone is ambiguous. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isCompact = false,
  disabled,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: palette[background] },
      ]}
    >
      {icon && <Icon name={icon} size={20} color={foreground} />}
      <AppText variant={isCompact ? "subheadBold" : "headline"} color={foreground} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: 20,
    paddingVertical: SPACING.sm,
    borderRadius: 26,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg, gap: SPACING.xs },
});
