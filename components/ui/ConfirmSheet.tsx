import type { ReactElement, ReactNode } from "react";

import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { SheetMessage } from "./SheetMessage";

export interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  onConfirm,
  onCancel,
  children,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onCancel}>
      <SheetMessage>{message}</SheetMessage>
      {children}
      <Button label={confirmLabel} variant="destructive" onPress={onConfirm} />
      <Button label={cancelLabel} variant="plain" onPress={onCancel} />
    </Sheet>
  );
}
