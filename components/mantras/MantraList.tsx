import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { ListGroup, ListRow } from "@/components/ui";
import { useLiveData } from "@/hooks/useLiveData";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import type { Mantra } from "@/services/database";
import { listMantras, listSelectableMantras } from "@/services/mantras";

import { NoMantraState } from "./NoMantraState";

function MantraRow({ mantra }: { mantra: Mantra }): ReactElement {
  const router = useRouter();
  const { formatExact, formatQuantity } = useNumberFormat();
  const details = [
    formatQuantity(mantra.malaSize, "bead"),
    mantra.pressStep > 1 && `${formatExact(mantra.pressStep)} a press`,
    mantra.dailyGoalMalas !== null && `${formatQuantity(mantra.dailyGoalMalas, "mala")} a day`,
    mantra.audioPath !== null && "recorded",
  ];
  return (
    <ListRow
      title={mantra.name}
      subtitle={details.filter(Boolean).join(" · ")}
      onPress={() => router.navigate({ pathname: "/edit/mantra", params: { id: mantra.id } })}
    />
  );
}

export function MantraList(): ReactElement {
  const data = useLiveData();
  const groups = [
    { title: undefined, mantras: listSelectableMantras(data) },
    { title: "Archived", mantras: listMantras(data).filter(({ archived }) => archived) },
  ].filter(({ mantras }) => mantras.length > 0);

  if (groups.length === 0)
    return (
      <NoMantraState message="Add any mantra, including one given by your teacher. It stays on this phone." />
    );
  return (
    <>
      {groups.map(({ title, mantras }) => (
        <ListGroup key={title ?? ""} title={title}>
          {mantras.map((mantra) => (
            <MantraRow key={mantra.id} mantra={mantra} />
          ))}
        </ListGroup>
      ))}
    </>
  );
}
