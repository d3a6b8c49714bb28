import type { ReactElement, ReactNode } from "react";

import { ListGroup, RadioRow } from "@/components/ui";
import { useLiveData } from "@/hooks/useLiveData";
import { listSelectableMantras } from "@/services/mantras";

interface MantraOptionsProps {
  selectedId: string | null;
  onSelect: (mantraId: string) => void;
  /** Rows after the mantras. */
  children?: ReactNode;
}

export function MantraOptions({
  selectedId,
  onSelect,
  children,
}: MantraOptionsProps): ReactElement {
  return (
    <ListGroup>
      {listSelectableMantras(useLiveData()).map(({ id, name }) => (
        <RadioRow
          key={id}
          title={name}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
      {children}
    </ListGroup>
  );
}
