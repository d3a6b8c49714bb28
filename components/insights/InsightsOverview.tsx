import { useRouter } from "expo-router";
import { memo, type ReactElement } from "react";

import {
  Columns,
  Deferred,
  EmptyState,
  ListGroup,
  ListRow,
  SectionTitle,
  StatTile,
} from "@/components/ui";
import { useEnvironment } from "@/hooks/useEnvironment";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import type { Data } from "@/services/database";
import { WEEKDAY_NAMES } from "@/services/dates";
import {
  BEST_WEEKDAY_WEEKS,
  CONSISTENCY_DAYS,
  countRecentPractisedDays,
  findBestWeekday,
  listLifetimeTotals,
} from "@/services/insights";
import { getDefaultMantra } from "@/services/mantras";
import { sumValues } from "@/services/numbers";

import { BadgeRow } from "./BadgeRow";
import { HeatMap } from "./HeatMap";
import { WeekChart } from "./WeekChart";

function FirstMalaInvitation({ mantraId }: { mantraId?: string }): ReactElement {
  const router = useRouter();
  return (
    <EmptyState
      icon="insights"
      title="Begin with one mala"
      message="Your weeks, your steadiest days and your milestones will grow here."
      action={{
        label: "Count your first mala",
        onPress: () =>
          router.navigate(
            mantraId ? { pathname: "/counter/[mantraId]", params: { mantraId } } : "/edit/mantra",
          ),
      }}
    />
  );
}

export const InsightsOverview = memo(function InsightsOverview({
  data,
}: {
  data: Data;
}): ReactElement {
  const { today } = useEnvironment();
  const { formatCompact, formatExact } = useNumberFormat();
  const lifetimeTotals = listLifetimeTotals(data);
  if (lifetimeTotals.length === 0)
    return <FirstMalaInvitation mantraId={getDefaultMantra(data)?.id} />;

  const practisedDayCount = countRecentPractisedDays(data.totals, today);
  const best = findBestWeekday(data.totals, today);
  return (
    <>
      <WeekChart totals={data.totals} />
      <Columns>
        <StatTile
          label={`Last ${CONSISTENCY_DAYS} days`}
          value={`${practisedDayCount} of ${CONSISTENCY_DAYS}`}
          caption={`${Math.round((practisedDayCount * 100) / CONSISTENCY_DAYS)}% of days`}
        />
        <StatTile
          label="Best weekday"
          value={best ? WEEKDAY_NAMES[best.weekday] : "None yet"}
          caption={`${best?.dayCount ?? 0} of ${BEST_WEEKDAY_WEEKS} weeks`}
        />
      </Columns>
      <Deferred>
        <HeatMap totals={data.totals} />
        <SectionTitle>Milestones</SectionTitle>
        <BadgeRow badges={data.badges} />
        <ListGroup
          title={`Lifetime · ${formatExact(sumValues(lifetimeTotals.map(({ count }) => count)))}`}
        >
          {lifetimeTotals.map(({ mantraId, name, count }) => (
            <ListRow key={mantraId} title={name} value={formatCompact(count)} />
          ))}
        </ListGroup>
      </Deferred>
    </>
  );
});
