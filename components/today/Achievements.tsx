import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { EmblemPanel } from "@/components/ui";
import { useEnvironment } from "@/hooks/useEnvironment";
import { useLiveData } from "@/hooks/useLiveData";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { getMantraName } from "@/services/mantras";
import { STREAK_MILESTONES } from "@/services/streaks";
import { listVows } from "@/services/vows";

/** Vows fulfilled and badges earned today. They wait here so that they never interrupt counting. */
export function Achievements(): ReactElement {
  const router = useRouter();
  const data = useLiveData();
  const { today } = useEnvironment();
  const { formatCompact, formatQuantity } = useNumberFormat();
  return (
    <>
      {listVows(data)
        .filter(({ completedAt }) => completedAt === today)
        .map(({ id, target, mantraId }) => (
          <EmblemPanel
            key={id}
            emblem={formatCompact(target)}
            title="Your vow is fulfilled"
            message={`${formatQuantity(target, "repetition")} of ${getMantraName(data, mantraId)}`}
            onPress={() =>
              router.navigate(
                { pathname: "/practice/vows/[id]", params: { id } },
                { withAnchor: true },
              )
            }
          />
        ))}
      {STREAK_MILESTONES.filter(({ days }) => data.badges[days]?.awardedOn === today).map(
        ({ days, name }) => (
          <EmblemPanel
            key={days}
            emblem={String(days)}
            title={`${name} badge awarded`}
            message={`${formatQuantity(days, "day")} of practice without a break`}
            onPress={() => router.navigate("/insights")}
          />
        ),
      )}
    </>
  );
}
