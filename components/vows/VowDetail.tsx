import { useRouter } from "expo-router";
import { memo, type ReactElement } from "react";

import {
  EmblemPanel,
  AppText,
  Banner,
  Button,
  Columns,
  Deferred,
  Panel,
  ProgressBar,
  Row,
  Screen,
  StatTile,
} from "@/components/ui";
import { useEnvironment } from "@/hooks/useEnvironment";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { useVowProgress } from "@/hooks/useVowProgress";
import { findRecord, type Data, type Vow } from "@/services/database";
import { getMantraName } from "@/services/mantras";
import { getVowPlan } from "@/services/vows";

import { describeVowStatus, formatProjection, formatRate } from "./vow-text";
import { VowActions } from "./VowActions";
import { VowMilestones } from "./VowMilestones";
import { VowPlanGroup } from "./VowPlanGroup";

export const VowDetail = memo(function VowDetail({
  vow,
  data,
}: {
  vow: Vow;
  data: Data;
}): ReactElement {
  const router = useRouter();
  const { today } = useEnvironment();
  const numberFormat = useNumberFormat();
  const { formatCompact, formatExact, formatQuantity } = numberFormat;

  const progress = useVowProgress(vow, data.totals);
  const { totalCount, remainingCount, dailyRate, finish } = progress;
  const plan = getVowPlan(vow, progress, data.totals, today);
  const status = describeVowStatus(vow, today, numberFormat);
  const mantra = findRecord(data.mantras, vow.mantraId);
  const dailyMalas = mantra ? Math.floor(dailyRate / mantra.malaSize) : 0;
  const isActive = vow.status === "active";

  return (
    <Screen
      title={getMantraName(data, vow.mantraId)}
      parent={{ label: "Vows", href: "/practice/vows" }}
    >
      {status !== undefined &&
        (vow.status === "completed" ? (
          <EmblemPanel
            emblem={formatCompact(vow.target)}
            title={status}
            message="You kept your word. Sit quietly for a moment, and offer its fruit."
          />
        ) : (
          <Banner icon="vow" message={status} />
        ))}
      <Panel>
        <Row isSpread>
          <AppText variant="figure">{formatCompact(totalCount)}</AppText>
          <AppText variant="subhead" color="secondary">
            {Math.floor((totalCount * 100) / vow.target)}% of {formatCompact(vow.target)}
          </AppText>
        </Row>
        <ProgressBar label="Progress" fraction={totalCount / vow.target} />
        <AppText variant="caption" color="secondary">
          {formatExact(totalCount)} counted{isActive && ` · ${formatExact(remainingCount)} to go`}
        </AppText>
      </Panel>
      <Columns>
        <StatTile
          label="Daily rate"
          testID="vow-rate"
          value={formatRate(dailyRate, numberFormat)}
          caption={dailyMalas > 0 ? formatQuantity(dailyMalas, "mala") : undefined}
        />
        {isActive && (
          <StatTile
            label="Finishing"
            testID="vow-finish"
            value={formatProjection(finish)}
            caption={
              finish.kind === "date" ? `in ${formatQuantity(finish.dayCount, "day")}` : undefined
            }
          />
        )}
      </Columns>
      {isActive && mantra && (
        <Button
          label="Start japa"
          onPress={() =>
            router.navigate({ pathname: "/counter/[mantraId]", params: { mantraId: mantra.id } })
          }
        />
      )}
      {plan && <VowPlanGroup plan={plan} />}
      <Deferred>
        <VowMilestones vow={vow} progress={progress} />
        <VowActions vow={vow} />
      </Deferred>
    </Screen>
  );
});
