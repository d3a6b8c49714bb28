import { useRouter } from "expo-router";
import { memo, type ReactElement } from "react";

import { ProgressPanel, SectionTitle } from "@/components/ui";
import { useEnvironment } from "@/hooks/useEnvironment";
import { useLiveData } from "@/hooks/useLiveData";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { useVowProgress } from "@/hooks/useVowProgress";
import type { Data, Vow } from "@/services/database";
import { getMantraName } from "@/services/mantras";

import { describeVowPace, describeVowStatus } from "./vow-text";

const VowPanel = memo(function VowPanel({ vow, data }: { vow: Vow; data: Data }): ReactElement {
  const router = useRouter();
  const { today } = useEnvironment();
  const numberFormat = useNumberFormat();
  const progress = useVowProgress(vow, data.totals);
  return (
    <ProgressPanel
      title={getMantraName(data, vow.mantraId)}
      value={`${numberFormat.formatCompact(progress.totalCount)} of ${numberFormat.formatCompact(vow.target)}`}
      fraction={progress.totalCount / vow.target}
      caption={
        describeVowStatus(vow, today, numberFormat) ?? describeVowPace(progress, numberFormat)
      }
      onPress={() =>
        router.navigate(
          { pathname: "/practice/vows/[id]", params: { id: vow.id } },
          { withAnchor: true },
        )
      }
    />
  );
});

export function VowSection({ title, vows }: { title: string; vows: Vow[] }): ReactElement | null {
  const data = useLiveData();
  if (vows.length === 0) return null;
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      {vows.map((vow) => (
        <VowPanel key={vow.id} vow={vow} data={data} />
      ))}
    </>
  );
}
