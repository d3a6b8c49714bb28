import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface SuggestionChipsProps {
  labels: readonly string[];
  onSelect: (index: number) => void;
}

export function SuggestionChips({ labels, onSelect }: SuggestionChipsProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.chips}>
      {labels.map((label, index) => (
        <Touchable key={label} onPress={() => onSelect(index)} style={styles.target}>
          <View style={[styles.chip, { backgroundColor: palette.tintWash }]}>
            <AppText variant="subhead" color="tint">
              {label}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
  target: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    justifyContent: "center",
    paddingVertical: SPACING.xs,
  },
  chip: { paddingHorizontal: 14, paddingVertical: SPACING.sm, borderRadius: RADIUS.panel },
});
