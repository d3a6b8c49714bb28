import type { BottomTabBarProps } from "expo-router/js-tabs";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Icon, Touchable, type IconName } from "@/components/ui";
import { RADIUS, SPACING, TAB_BAR_HEIGHT } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

/** Tabs by route name, in display order. */
export const TABS: Record<string, { label: string; icon: IconName }> = {
  index: { label: "Today", icon: "today" },
  practice: { label: "Practice", icon: "practice" },
  calendar: { label: "Calendar", icon: "calendar" },
  insights: { label: "Insights", icon: "insights" },
  settings: { label: "Settings", icon: "settings" },
};

const TabContent = memo(function TabContent({
  routeName,
  isSelected,
}: {
  routeName: string;
  isSelected: boolean;
}): ReactElement {
  const { label, icon } = TABS[routeName];
  const color = isSelected ? "tint" : "secondary";
  return (
    <>
      <Icon name={icon} size={24} color={color} />
      <AppText variant="controlLabel" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const palette = usePalette();

  function selectTab(index: number): void {
    const { key, name } = state.routes[index];
    // A focused tab's stack listens for this event and returns to its first screen.
    navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(name);
  }

  return (
    <View style={[styles.container, { bottom: Math.max(insets.bottom, SPACING.lg) }]}>
      <View
        role="tablist"
        style={[
          styles.bar,
          {
            backgroundColor: palette.surface,
            borderColor: palette.separator,
            boxShadow: `0 2px 16px ${palette.shadow}`,
          },
        ]}
      >
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={TABS[route.name].label}
              aria-selected={isSelected}
              onPress={() => selectTab(index)}
              style={[styles.tab, isSelected && { backgroundColor: palette.tintWash }]}
            >
              <TabContent routeName={route.name} isSelected={isSelected} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    left: SPACING.md,
    right: SPACING.md,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  bar: {
    width: "100%",
    maxWidth: 480,
    height: TAB_BAR_HEIGHT,
    flexDirection: "row",
    padding: 3,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.round,
  },
  tab: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: RADIUS.round,
  },
});
