import { useRouter, type Href } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Touchable } from "./Touchable";

/** Longer titles, such as a whole mantra, use a smaller style. */
const MAX_LARGE_TITLE_LENGTH = 28;

export interface ScreenHeaderProps {
  title: string;
  /** A line above the title, on screens without `parent`. */
  overline?: string;
  /** The screen that the back link names and opens. */
  parent?: { label: string; href: Href };
  accessory?: ReactNode;
}

export function ScreenHeader({
  title,
  overline,
  parent,
  accessory,
}: ScreenHeaderProps): ReactElement {
  const router = useRouter();
  return (
    <View>
      <View style={styles.topLine}>
        {parent && (
          <Touchable
            aria-label={`Back to ${parent.label}`}
            onPress={() => router.dismissTo(parent.href)}
            style={styles.back}
          >
            <Icon name="chevronLeft" size={26} />
            <AppText color="tint">{parent.label}</AppText>
          </Touchable>
        )}
        {overline !== undefined && (
          <AppText variant="subhead" color="secondary">
            {overline}
          </AppText>
        )}
      </View>
      <Row isSpread style={styles.titleRow}>
        <AppText
          role="heading"
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? "title" : "largeTitle"}
        >
          {title}
        </AppText>
        {accessory}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  topLine: { minHeight: SPACING.xxl, alignItems: "flex-start", justifyContent: "flex-end" },
  back: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    marginLeft: -SPACING.sm,
    paddingRight: SPACING.lg,
  },
  titleRow: { minHeight: MIN_TOUCH_SIZE },
});
