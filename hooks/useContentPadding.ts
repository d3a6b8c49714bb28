import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { useContext } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_CONTENT_WIDTH, SPACING, TAB_BAR_HEIGHT } from "@/constants/layout";

interface ContentPadding {
  paddingTop: number;
  paddingHorizontal: number;
  paddingBottom: number;
}

/** Returns padding that centres scrolling content and clears the floating tab bar and home bar. */
export function useContentPadding(): ContentPadding {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    paddingTop: SPACING.sm,
    paddingHorizontal: Math.max(SPACING.lg, (width - MAX_CONTENT_WIDTH) / 2),
    paddingBottom: insets.bottom + SPACING.lg + (hasTabBar ? TAB_BAR_HEIGHT + SPACING.lg : 0),
  };
}
