import { memo, useCallback, useEffect, useMemo, useRef, type ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { LocationButton } from "@/components/locations/LocationButton";
import { LocationPrompt } from "@/components/locations/LocationPrompt";
import { AppText, Button, Deferred, Row, ScreenFrame, ScreenHeader } from "@/components/ui";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { useAlmanac } from "@/hooks/useAlmanac";
import { useContentPadding } from "@/hooks/useContentPadding";
import { useEnvironment } from "@/hooks/useEnvironment";
import { formatLongDate, toMonthKey, type DayKey } from "@/services/dates";
import { getCalendarMonth } from "@/services/panchanga";

import { CalendarSettings } from "./CalendarSettings";
import { DayAgenda } from "./DayAgenda";
import { MonthPanel } from "./MonthPanel";
import { RemainingDays } from "./RemainingDays";

interface CalendarScreenProps {
  selectedDay: DayKey;
  onSelect: (day: DayKey) => void;
}

export const CalendarScreen = memo(function CalendarScreen({
  selectedDay,
  onSelect,
}: CalendarScreenProps): ReactElement {
  const almanac = useAlmanac();
  const { today } = useEnvironment();
  const monthKey = toMonthKey(selectedDay);
  const month = useMemo(() => getCalendarMonth(almanac, monthKey), [almanac, monthKey]);

  const scrollView = useRef<ScrollView>(null);
  const agendaOffset = useRef(0);
  const daySelectedInView = useRef<DayKey>(null);

  const selectWithoutScrolling = useCallback(
    (day: DayKey) => {
      daySelectedInView.current = day;
      onSelect(day);
    },
    [onSelect],
  );

  // A reminder or the list below can select a day while its agenda is scrolled out of view.
  useEffect(() => {
    if (selectedDay !== daySelectedInView.current) {
      scrollView.current?.scrollTo({ y: agendaOffset.current, animated: false });
    }
    daySelectedInView.current = null;
  }, [selectedDay]);

  return (
    <ScreenFrame>
      <ScrollView ref={scrollView} contentContainerStyle={[styles.content, useContentPadding()]}>
        <ScreenHeader title="Calendar" accessory={<LocationButton />} />
        <LocationPrompt />
        <MonthPanel {...month} selectedDay={selectedDay} onSelect={selectWithoutScrolling} />
        <Row
          isSpread
          style={styles.dayHeader}
          onLayout={({ nativeEvent }) => {
            agendaOffset.current = nativeEvent.layout.y;
          }}
        >
          <AppText role="heading" aria-level={2} variant="subheadBold">
            {formatLongDate(selectedDay, today)}
          </AppText>
          {selectedDay !== today && (
            <Button
              label="Go to today"
              variant="plain"
              isCompact
              onPress={() => selectWithoutScrolling(today)}
            />
          )}
        </Row>
        <DayAgenda almanac={almanac} day={selectedDay} />
        <Deferred>
          <RemainingDays days={month.days} selectedDay={selectedDay} onSelect={onSelect} />
          <CalendarSettings />
        </Deferred>
      </ScrollView>
    </ScreenFrame>
  );
});

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  dayHeader: {
    minHeight: MIN_TOUCH_SIZE,
    alignContent: "center",
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md,
    paddingLeft: SPACING.xs,
  },
});
