import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { AppText, Icon, Touchable, type IconName } from "@/components/ui";
import { RADIUS, SPACING } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";
import { useServices } from "@/hooks/useServices";
import type { Pace } from "@/services/inputs";

interface ControlProps {
  icon: IconName;
  label: string;
  isActive?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  onPress: () => void;
}

function Control({
  icon,
  label,
  isActive,
  disabled,
  accessibilityLabel = label,
  onPress,
}: ControlProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={styles.control}
    >
      <View style={[styles.disc, { backgroundColor: isActive ? palette.tint : palette.surface }]}>
        <Icon name={icon} size={24} color={isActive ? "onTint" : "text"} />
      </View>
      <AppText variant="controlLabel" color="secondary" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

interface CounterControlsProps {
  onChoosePace: (mode: Pace["mode"]) => void;
  onScreenOff: () => void;
}

export function CounterControls({ onChoosePace, onScreenOff }: CounterControlsProps): ReactElement {
  const { counting, inputs } = useServices();
  const palette = usePalette();
  const canUndo = useStore(counting.store, ({ activeSession }) => activeSession?.canUndo);
  const isPaused = useStore(counting.store, ({ activeSession }) => activeSession?.isPaused);
  const { pace, isSuspended } = useStore(inputs.pacing.store);

  function getPaceProps(mode: Pace["mode"], label: string): Omit<ControlProps, "icon"> {
    if (pace?.mode !== mode) return { label, onPress: () => onChoosePace(mode) };
    if (isSuspended) return { label, onPress: () => inputs.pacing.start(pace) };
    return {
      label,
      accessibilityLabel: `Stop ${label}`,
      isActive: true,
      onPress: inputs.pacing.stop,
    };
  }

  return (
    // The bar is opaque because Android's gesture handler passes touches through transparent views.
    <View style={[styles.bar, { backgroundColor: palette.background }]}>
      <Control icon="undo" label="Undo" disabled={!canUndo} onPress={counting.undoPress} />
      <Control
        icon={isPaused ? "play" : "pause"}
        label={isPaused ? "Resume" : "Pause"}
        isActive={isPaused}
        onPress={() => counting.setPaused(!isPaused)}
      />
      <Control icon="autoPace" {...getPaceProps("auto", "Auto")} />
      <Control icon="voiceLoop" {...getPaceProps("loop", "Loop")} />
      <Control icon="screenOff" label="Screen off" onPress={onScreenOff} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: "100%",
    maxWidth: 440,
    alignSelf: "center",
    flexDirection: "row",
    paddingVertical: SPACING.sm,
  },
  control: { flex: 1, alignItems: "center", gap: 6 },
  disc: {
    width: 52,
    height: 52,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
  },
});
