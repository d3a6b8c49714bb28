import type { Href } from "expo-router";
import type { ReactElement } from "react";

import { ListGroup, ListRow } from "@/components/ui";
import { useLiveData } from "@/hooks/useLiveData";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { formatShortDate } from "@/services/dates";
import { listActiveVows } from "@/services/vows";

interface MantraVowLinksProps {
  mantraId: string;
  onOpen: (href: Href) => void;
}

export function MantraVowLinks({ mantraId, onOpen }: MantraVowLinksProps): ReactElement {
  const { formatCompact } = useNumberFormat();
  return (
    <ListGroup title="Vows" footer="Opening or starting a vow saves this mantra first.">
      {listActiveVows(useLiveData(), mantraId).map(({ id, target, startDate }) => (
        <ListRow
          key={id}
          icon="vow"
          title={`Vow of ${formatCompact(target)}`}
          subtitle={`From ${formatShortDate(startDate)}`}
          onPress={() => onOpen({ pathname: "/practice/vows/[id]", params: { id } })}
        />
      ))}
      <ListRow
        icon="add"
        title="Start a vow"
        onPress={() => onOpen({ pathname: "/edit/vow", params: { mantraId } })}
      />
    </ListGroup>
  );
}
