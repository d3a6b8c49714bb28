import { useRouter, type Href } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Icon, Panel, type IconName } from "@/components/ui";
import { RADIUS, SPACING } from "@/constants/layout";
import { useStackedLayout } from "@/hooks/useDeviceUi";
import { useLiveData } from "@/hooks/useLiveData";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { usePalette } from "@/hooks/usePalette";
import { listDailyTotals } from "@/services/database";
import { listSelectableMantras } from "@/services/mantras";
import { listReadings } from "@/services/readings";
import { listRoutines } from "@/services/routines";
import { listActiveVows } from "@/services/vows";

interface MenuItemProps {
  title: string;
  summary: string;
  icon: IconName;
  href: Href;
}

function MenuItem({ title, summary, icon, href }: MenuItemProps): ReactElement {
  const router = useRouter();
  const palette = usePalette();
  const isStacked = useStackedLayout();
  return (
    <Panel onPress={() => router.navigate(href)} style={styles.item}>
      {!isStacked && (
        <View style={[styles.icon, { backgroundColor: palette.tintWash }]}>
          <Icon name={icon} size={24} />
        </View>
      )}
      <View style={styles.labels}>
        <AppText variant="headline">{title}</AppText>
        <AppText variant="subhead" color="secondary" numberOfLines={isStacked ? 3 : 1}>
          {summary}
        </AppText>
      </View>
      <Icon name="chevronRight" color="secondary" />
    </Panel>
  );
}

export function PracticeMenu(): ReactElement {
  const data = useLiveData();
  const { formatQuantity } = useNumberFormat();
  const mantraNames = listSelectableMantras(data).map(({ name }) => name);
  const routineNames = listRoutines(data).map(({ name }) => name);
  const readingTitles = listReadings(data).map(({ title }) => title);
  const vowCount = listActiveVows(data).length;
  const dayCount = listDailyTotals(data.totals).length;
  return (
    <>
      <MenuItem
        title="Mantras"
        icon="mantra"
        href="/practice/mantras"
        summary={mantraNames.join(", ") || "What you chant"}
      />
      <MenuItem
        title="Vows"
        icon="vow"
        href="/practice/vows"
        summary={vowCount > 0 ? `${vowCount} in progress` : "A number to complete"}
      />
      <MenuItem
        title="Routines"
        icon="routine"
        href="/practice/routines"
        summary={routineNames.join(", ") || "Your sadhana, step by step"}
      />
      <MenuItem
        title="Readings"
        icon="reading"
        href="/practice/readings"
        summary={readingTitles.join(", ") || "Your place in a scripture"}
      />
      <MenuItem
        title="History"
        icon="history"
        href="/practice/history"
        summary={
          dayCount > 0
            ? `${formatQuantity(dayCount, "day")} of practice`
            : "Sessions and past practice"
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  icon: { padding: SPACING.md, borderRadius: RADIUS.round },
  labels: { flex: 1 },
});
