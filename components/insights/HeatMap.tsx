import { useMemo, useState, type ReactElement } from "react";
import { FlatList, useWindowDimensions } from "react-native";

import { AppText, Panel, Row } from "@/components/ui";
import { MAX_CONTENT_WIDTH } from "@/constants/layout";
import { useEnvironment } from "@/hooks/useEnvironment";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { usePalette } from "@/hooks/usePalette";
import { getDayCount, type Totals } from "@/services/database";
import { formatRelativeDate, getWeekStart, shiftDay, type DayKey } from "@/services/dates";
import { getHeatMapScale } from "@/services/insights";

import { CELL_PITCH, HeatMapWeek, WEEK_HEIGHT } from "./HeatMapWeek";

export function HeatMap({ totals }: { totals: Totals }): ReactElement {
  const { today, firstWeekday } = useEnvironment();
  const palette = usePalette();
  const numberFormat = useNumberFormat();
  const [tappedDay, setTappedDay] = useState<DayKey>();
  const selectedDay = tappedDay ?? today;
  const selectedWeekStart = getWeekStart(selectedDay, firstWeekday);

  const scale = useMemo(
    () => getHeatMapScale(totals, today, firstWeekday),
    [totals, today, firstWeekday],
  );
  const visibleWeekCount = Math.ceil(
    Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) / CELL_PITCH,
  );
  const weekOffsets = Array.from(
    { length: Math.max(scale.weekCount, visibleWeekCount) },
    (_, index) => index,
  );

  function renderWeek({ item: weeksAgo }: { item: number }): ReactElement {
    const weekStart = shiftDay(scale.currentWeekStart, -7 * weeksAgo);
    return (
      <HeatMapWeek
        weekStart={weekStart}
        today={today}
        selectedDay={weekStart === selectedWeekStart ? selectedDay : null}
        totals={totals}
        scale={scale}
        palette={palette}
        numberFormat={numberFormat}
        onSelect={setTappedDay}
      />
    );
  }

  return (
    <Panel>
      {/* FlatList, because this FlashList version cannot be inverted to begin at today. */}
      <FlatList
        horizontal
        inverted
        data={weekOffsets}
        keyExtractor={String}
        renderItem={renderWeek}
        getItemLayout={(_, index) => ({ index, length: CELL_PITCH, offset: index * CELL_PITCH })}
        initialNumToRender={visibleWeekCount}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        style={{ height: WEEK_HEIGHT }}
      />
      <Row isSpread accessible aria-live="polite" testID="heat-map-selection">
        <AppText variant="subhead" color="secondary">
          {formatRelativeDate(selectedDay, today)}
        </AppText>
        <AppText variant="subheadBold">
          {numberFormat.formatExact(getDayCount(totals, selectedDay))}
        </AppText>
      </Row>
    </Panel>
  );
}
