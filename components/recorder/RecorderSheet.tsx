import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText, Banner, Button, Panel, Sheet } from "@/components/ui";
import { SPACING } from "@/constants/layout";
import { MAX_RECORDING_SECONDS } from "@/constants/limits";
import { useServices } from "@/hooks/useServices";
import { useVoiceRecorder, type RecorderProblem } from "@/hooks/useVoiceRecorder";
import { formatDuration } from "@/services/dates";

import { LevelMeter } from "./LevelMeter";
import { PlayButton } from "./PlayButton";

const PROBLEM_MESSAGES: Record<RecorderProblem, string> = {
  denied: "Smarani needs the microphone to record your voice. The recording stays on this phone.",
  interrupted: "The recording was interrupted, so it was not kept. Please try again.",
  tooShort: "That was too short. Say the whole mantra, then stop.",
  failed: "The recording failed. Check that this phone has free space, then try again.",
};

interface RecorderSheetProps {
  onSave: (fileName: string) => void;
  onClose: () => void;
}

export function RecorderSheet({ onSave, onClose }: RecorderSheetProps): ReactElement {
  const { system } = useServices().device;
  const { state, startRecording, stopRecording } = useVoiceRecorder();

  async function handleClose(): Promise<void> {
    if (state.phase === "recording") await stopRecording();
    onClose();
  }

  return (
    <Sheet title="Record your voice" onClose={handleClose}>
      {state.phase === "idle" && state.problem && (
        <Banner
          tone="error"
          message={PROBLEM_MESSAGES[state.problem]}
          actions={
            state.problem === "denied"
              ? [{ label: "Open settings", onPress: system.openAppSettings }]
              : []
          }
        />
      )}
      <Panel style={styles.display}>
        <AppText testID="recording-time" variant="figure">
          {formatDuration("elapsedMs" in state ? state.elapsedMs : 0)}
        </AppText>
        {state.phase === "recorded" ? (
          <PlayButton fileName={state.fileName} />
        ) : (
          <LevelMeter level={state.phase === "recording" ? state.level : 0} />
        )}
        <AppText variant="subhead" color="secondary" align="center">
          Say the mantra once, in up to {MAX_RECORDING_SECONDS / 60} minutes.
        </AppText>
      </Panel>
      {state.phase === "recording" && <Button label="Stop" icon="stop" onPress={stopRecording} />}
      {(state.phase === "idle" || state.phase === "busy") && (
        <Button
          label="Record"
          icon="microphone"
          disabled={state.phase === "busy"}
          onPress={startRecording}
        />
      )}
      {state.phase === "recorded" && (
        <>
          <Button label="Save recording" onPress={() => onSave(state.fileName)} />
          <Button label="Re-record" variant="plain" onPress={startRecording} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  display: { alignItems: "center", gap: SPACING.md, paddingVertical: SPACING.xl },
});
