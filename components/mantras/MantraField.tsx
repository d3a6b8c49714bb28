import { useState, type ReactElement } from "react";

import { Icon, ListGroup, ListRow, Sheet } from "@/components/ui";
import { useLiveData } from "@/hooks/useLiveData";
import { getMantraName } from "@/services/mantras";

import { MantraOptions } from "./MantraOptions";

interface MantraFieldProps {
  value: string;
  onChange: (mantraId: string) => void;
}

export function MantraField({ value, onChange }: MantraFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(mantraId: string): void {
    onChange(mantraId);
    setIsOpen(false);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title="Mantra"
          value={getMantraName(useLiveData(), value)}
          accessory={<Icon name="chevronDown" color="secondary" />}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      {isOpen && (
        <Sheet title="Choose a mantra" onClose={() => setIsOpen(false)}>
          <MantraOptions selectedId={value} onSelect={handleSelect} />
        </Sheet>
      )}
    </>
  );
}
