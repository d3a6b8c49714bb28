import type { ReactElement } from "react";

import { ConfirmRow, FormScreen, FormTextField, ListGroup, ListRow, Panel } from "@/components/ui";
import { useEditorForm } from "@/hooks/useEditorForm";
import { useLiveData } from "@/hooks/useLiveData";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { useServices } from "@/hooks/useServices";
import { getSessionDay, type Session } from "@/services/database";
import { formatShortDate } from "@/services/dates";
import { correctSession, createCorrectionSchema } from "@/services/history";
import { getMantraName } from "@/services/mantras";

export function SessionEditor({ session }: { session: Session }): ReactElement {
  const services = useServices();
  const { style, formatQuantity } = useNumberFormat();
  const { form, screenProps, finishEditing } = useEditorForm(
    createCorrectionSchema(style),
    { count: String(session.count) },
    ({ count }) => correctSession(services, session, count),
  );
  return (
    <FormScreen title="Correct session" {...screenProps}>
      <ListGroup>
        <ListRow title="Mantra" value={getMantraName(useLiveData(), session.mantraId)} />
        <ListRow title="Date" value={formatShortDate(getSessionDay(session))} />
      </ListGroup>
      <Panel>
        <FormTextField
          control={form.control}
          name="count"
          label="Repetitions"
          inputMode="numeric"
          hint="Your totals, streak and vows follow the correction."
        />
      </Panel>
      <ListGroup>
        <ConfirmRow
          label="Delete session"
          title="Delete this session?"
          message={`${formatQuantity(session.count, "repetition")} will be taken from your totals and vows, and your streak may change.`}
          confirmLabel="Delete"
          onConfirm={() => finishEditing(() => correctSession(services, session, 0))}
        />
      </ListGroup>
    </FormScreen>
  );
}
