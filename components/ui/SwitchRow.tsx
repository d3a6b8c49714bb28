import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { RADIUS } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

import { ListRow, type ListRowProps } from "./ListRow";

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowProps, "title" | "subtitle" | "icon"> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so it is one large target and one screen reader stop. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={
        <View style={[styles.track, { backgroundColor: isOn ? palette.tint : palette.outline }]}>
          <Animated.View
            style={[styles.thumb, { backgroundColor: palette.switchThumb }, thumbStyle]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: RADIUS.round },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.round },
});
