import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useStore } from "zustand";

import {
  AppText,
  Banner,
  Button,
  FormChoiceBar,
  FormTextField,
  Panel,
  Sheet,
} from "@/components/ui";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { useRecordingUri } from "@/hooks/useRecordingUri";
import { useServices } from "@/hooks/useServices";
import { useSetting, useUpdateSettings } from "@/hooks/useSettings";
import type { Mantra } from "@/services/database";
import { COUNT_UNIT_OPTIONS } from "@/services/forms";
import { createPaceFormSchema, getPaceTarget, type Pace } from "@/services/inputs";

interface PaceSheetProps {
  mode: Pace["mode"];
  mantra: Mantra;
  onClose: () => void;
}

/** Sets up auto pace or the voice loop. */
export function PaceSheet({ mode, mantra, onClose }: PaceSheetProps): ReactElement {
  const { counting, inputs } = useServices();
  const { style, formatExact } = useNumberFormat();
  const paceIntervalMs = useSetting("paceIntervalMs");
  const updateSettings = useUpdateSettings();
  const step = useStore(counting.store, ({ activeSession }) => activeSession?.step);
  const { uri, isMissing } = useRecordingUri(mode === "loop" ? mantra.audioPath : null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createPaceFormSchema(style)),
    defaultValues: {
      interval: String(paceIntervalMs / 1000),
      quantity: "1",
      unit: "malas" as const,
    },
  });

  const startPace = handleSubmit((choice) => {
    const { activeSession } = counting.store.getState();
    if (!activeSession) return;
    const targetTotal = getPaceTarget(activeSession, mantra.malaSize, choice);
    if (uri !== null) {
      inputs.pacing.start({ mode: "loop", uri, targetTotal });
    } else {
      inputs.pacing.start({ mode: "auto", intervalMs: choice.interval, targetTotal });
      if (choice.interval !== paceIntervalMs) updateSettings({ paceIntervalMs: choice.interval });
    }
    onClose();
  });

  return (
    <Sheet title={mode === "auto" ? "Auto pace" : "Voice loop"} onClose={onClose}>
      {isMissing && <Banner tone="error" message="Recording not found" />}
      {mode === "loop" && (mantra.audioPath === null || isMissing) ? (
        <Banner
          icon="microphone"
          message="Record this mantra in your own voice under Practice, Mantras. Each playback then counts one."
        />
      ) : (
        <Panel>
          {mode === "auto" && (
            <FormTextField
              control={control}
              name="interval"
              label="Seconds between counts"
              inputMode="decimal"
              selectTextOnFocus
            />
          )}
          {step ? (
            <AppText variant="subhead" color="secondary">
              Stops at {formatExact(step.target)}, the end of this step.
            </AppText>
          ) : (
            <>
              <FormTextField
                control={control}
                name="quantity"
                label="Stop after"
                inputMode="numeric"
                selectTextOnFocus
              />
              <FormChoiceBar
                control={control}
                name="unit"
                label="Counted in"
                options={COUNT_UNIT_OPTIONS}
              />
            </>
          )}
        </Panel>
      )}
      <Button
        label="Start"
        icon="play"
        disabled={mode === "loop" && uri === null}
        onPress={startPace}
      />
    </Sheet>
  );
}
