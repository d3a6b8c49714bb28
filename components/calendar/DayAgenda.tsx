import type { ReactElement } from "react";

import { AppText, Banner, EmptyState, Panel } from "@/components/ui";
import { useLocation } from "@/hooks/useLocation";
import type { DayKey } from "@/services/dates";
import {
  COVERED_YEARS,
  getDayListing,
  NO_DATA_MESSAGE,
  type Almanac,
  type Observance,
} from "@/services/panchanga";

import { DayDetailsPanel } from "./DayDetailsPanel";
import { ObservancePanel } from "./ObservancePanel";

export function DayAgenda({ almanac, day }: { almanac: Almanac; day: DayKey }): ReactElement {
  const { name: locationName, deviceZoneName } = useLocation();
  const details = almanac.getDayDetails(day);
  if (!details) {
    return (
      <EmptyState
        icon="calendar"
        title={NO_DATA_MESSAGE}
        message={`This version of Smarani covers ${COVERED_YEARS.first} to ${COVERED_YEARS.last}.`}
      />
    );
  }
  const { endingFast, observed, overlapping } = getDayListing(almanac, day);
  const renderObservance = (observance: Observance): ReactElement => (
    <ObservancePanel
      key={observance.id}
      observance={observance}
      day={day}
      moonPhase={details.moonPhase}
    />
  );
  return (
    <>
      {deviceZoneName !== null && (
        <Banner
          icon="clock"
          message={`Days are for ${locationName}. Times are in ${deviceZoneName}.`}
        />
      )}
      {endingFast && renderObservance(endingFast)}
      {observed.map(renderObservance)}
      {!endingFast && observed.length === 0 && (
        <Panel>
          <AppText variant="subhead" color="secondary">
            No special observance on this day
          </AppText>
        </Panel>
      )}
      <DayDetailsPanel day={day} details={details} />
      {overlapping.map(renderObservance)}
    </>
  );
}
