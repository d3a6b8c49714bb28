import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { NotFoundScreen } from "@/components/shell/NotFoundScreen";
import { VowDetail } from "@/components/vows/VowDetail";
import { useLiveData } from "@/hooks/useLiveData";
import { findRecord } from "@/services/database";

export default function VowRoute(): ReactElement {
  const data = useLiveData();
  const vow = findRecord(data.vows, useLocalSearchParams<{ id: string }>().id);
  return vow ? <VowDetail vow={vow} data={data} /> : <NotFoundScreen recordName="vow" />;
}
