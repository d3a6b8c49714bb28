import { useIsFocused } from "expo-router";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useDeviceUi } from "@/hooks/useDeviceUi";
import { usePalette } from "@/hooks/usePalette";
import { useServices } from "@/hooks/useServices";
import { MaxTextScaleContext } from "@/providers/contexts";
import type { Mantra } from "@/services/database";
import type { Pace } from "@/services/inputs";

import { CounterControls } from "./CounterControls";
import { CounterLayout } from "./CounterLayout";
import { CountingSurface } from "./CountingSurface";
import { PaceSheet } from "./PaceSheet";
import { ScreenOffMode } from "./ScreenOffMode";

/** Window height that each multiple of text scale needs if the ring is to keep a usable size. */
const HEIGHT_PER_TEXT_SCALE = 430;

interface CounterViewProps {
  mantra: Mantra;
  /** Shown under the header during a routine. */
  stepStatus?: ReactNode;
}

/** Shows the active session. The route that renders it opens and ends that session. */
export function CounterView({ mantra, stepStatus }: CounterViewProps): ReactElement {
  const { device, inputs } = useServices();
  const { KeyCapture } = useDeviceUi();
  const palette = usePalette();
  const maxTextScale = Math.max(1, useWindowDimensions().height / HEIGHT_PER_TEXT_SCALE);
  const isFocused = useIsFocused();
  const [screenMode, setScreenMode] = useState<"on" | "off" | "offButAwake">("on");
  const [paceMode, setPaceMode] = useState<Pace["mode"] | null>(null);

  const keepsAwake = isFocused && screenMode !== "off";
  useEffect(() => {
    if (!keepsAwake) return;
    device.display.setKeepAwake(true);
    return () => device.display.setKeepAwake(false);
  }, [device, keepsAwake]);

  return (
    <View style={[styles.screen, { backgroundColor: palette.background }]}>
      {screenMode === "on" ? (
        <MaxTextScaleContext value={maxTextScale}>
          <CountingSurface malaSize={mantra.malaSize} />
          <CounterLayout
            mantra={mantra}
            stepStatus={stepStatus}
            controls={
              <CounterControls
                onChoosePace={setPaceMode}
                onScreenOff={() => setScreenMode("off")}
              />
            }
          />
        </MaxTextScaleContext>
      ) : (
        <ScreenOffMode
          staysAwake={screenMode === "offButAwake"}
          onStayAwake={() => setScreenMode("offButAwake")}
          onLeave={() => setScreenMode("on")}
        />
      )}
      {paceMode && <PaceSheet mode={paceMode} mantra={mantra} onClose={() => setPaceMode(null)} />}
      {!paceMode && isFocused && <KeyCapture onKey={inputs.reportKey} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
});
