import { useState, type ReactElement } from "react";

import { ConfirmSheet, type ConfirmSheetProps } from "./ConfirmSheet";
import type { IconName } from "./icon-names";
import { ListRow } from "./ListRow";

interface ConfirmRowProps extends Omit<ConfirmSheetProps, "onCancel"> {
  label: string;
  icon?: IconName;
}

/** A destructive list row that asks for confirmation first. */
export function ConfirmRow({
  label,
  icon = "delete",
  onConfirm,
  ...sheetProps
}: ConfirmRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(): void {
    setIsOpen(false);
    onConfirm();
  }

  return (
    <>
      <ListRow
        title={label}
        icon={icon}
        isDestructive
        accessory={null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ConfirmSheet {...sheetProps} onConfirm={handleConfirm} onCancel={() => setIsOpen(false)} />
      )}
    </>
  );
}
