import { FlashList } from "@shopify/flash-list";
import { useRouter } from "expo-router";
import { memo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PRACTICE_PARENT } from "@/components/practice/parent";
import { DamagedDataBanner } from "@/components/today/DamagedDataBanner";
import { Button, EmptyState, ScreenFrame, ScreenHeader } from "@/components/ui";
import { SPACING } from "@/constants/layout";
import { useContentPadding } from "@/hooks/useContentPadding";
import { useLiveData } from "@/hooks/useLiveData";
import { useServices } from "@/hooks/useServices";
import { listHistoryDays } from "@/services/history";

import { HistoryDayGroup } from "./HistoryDayGroup";

const PAGE_DAY_COUNT = 20;

export const HistoryScreen = memo(function HistoryScreen(): ReactElement {
  const router = useRouter();
  const data = useLiveData();
  const [minDayCount, setMinDayCount] = useState(PAGE_DAY_COUNT);
  const days = listHistoryDays(useServices(), minDayCount);
  return (
    <ScreenFrame>
      <FlashList
        data={days}
        keyExtractor={({ day }) => day}
        renderItem={({ item }) => <HistoryDayGroup {...item} data={data} />}
        onEndReached={() => setMinDayCount(days.length + PAGE_DAY_COUNT)}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={useContentPadding()}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScreenHeader title="History" parent={PRACTICE_PARENT} />
            <DamagedDataBanner />
            <Button
              label="Add past practice"
              icon="add"
              onPress={() => router.navigate("/edit/past-practice")}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="history"
            title="No sessions yet"
            message="Each sitting appears here. You can also add japa counted on real beads or kept in a diary."
          />
        }
      />
    </ScreenFrame>
  );
});

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});
