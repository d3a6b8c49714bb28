import { zodResolver } from "@hookform/resolvers/zod";
import { useRef, useState } from "react";
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";

import { useAction } from "./useAction";

interface EditorForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Props for FormScreen. */
  screenProps: { isDirty: boolean; isFinished: boolean; onSave: () => void };
  /** Runs `action` and closes the editor, or shows its error and keeps what was typed. */
  finishEditing(action: () => void): void;
}

export function useEditorForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: DefaultValues<Values>,
  saveOutput: (output: Output) => void,
): EditorForm<Values, Output> {
  const runAction = useAction();
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const [isFinished, setIsFinished] = useState(false);
  // Validation is asynchronous, so a double tap can submit twice before the next render.
  const hasFinished = useRef(false);

  function finishEditing(action: () => void): void {
    if (hasFinished.current) return;
    hasFinished.current = runAction(action);
    setIsFinished(hasFinished.current);
  }

  function handleSave(): void {
    void form.handleSubmit((output) => finishEditing(() => saveOutput(output)))();
  }

  return {
    form,
    finishEditing,
    screenProps: { isDirty: form.formState.isDirty, isFinished, onSave: handleSave },
  };
}
