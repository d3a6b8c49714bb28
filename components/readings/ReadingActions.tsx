import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";

import { ActionRow, Button } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useServices } from "@/hooks/useServices";
import type { Reading } from "@/services/database";
import { beginReadingAgain, setReadingPosition } from "@/services/readings";

import { ReadingProgressSheet } from "./ReadingProgressSheet";

export function ReadingActions({ reading }: { reading: Reading }): ReactElement {
  const services = useServices();
  const router = useRouter();
  const runAction = useAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { id, title, unit, position, total } = reading;
  return (
    <>
      <ActionRow
        editLabel={`Edit ${title}`}
        onEdit={() => router.navigate({ pathname: "/edit/reading", params: { id } })}
      >
        {position === total ? (
          <Button
            label="Begin again"
            icon="restart"
            variant="tinted"
            isCompact
            onPress={() => runAction(() => beginReadingAgain(services, id))}
          />
        ) : (
          <Button
            label={`1 ${unit}`}
            accessibilityLabel={`Add 1 ${unit}`}
            icon="add"
            variant="tinted"
            isCompact
            onPress={() => runAction(() => setReadingPosition(services, id, position + 1))}
          />
        )}
        <Button label="Update" variant="plain" isCompact onPress={() => setIsSheetOpen(true)} />
      </ActionRow>
      {isSheetOpen && (
        <ReadingProgressSheet reading={reading} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
