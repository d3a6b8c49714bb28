import { getWeekdayIndex } from "./day-numbers";
import {
  countSunrises,
  createNishitaTiming,
  createTithiTiming,
  findNextSunriseDay,
  createOutlastRule,
  selectPeriodDay,
  type RuleInput,
  type TimingRule,
} from "./day-rules";
import { selectFast } from "./ekadashi-rules";
import { findNakshatra, getTithi, type Tithi } from "./ephemeris";
import { containsInstant, interpolateInstant, intersectIntervals } from "./intervals";
import { getMadhyahna, getNishita, getPradosha, getPratahkala, getSolarMidnight } from "./periods";

const MONDAY = 1;
const WEDNESDAY = 3;

/** Bhadra, in which no ceremony starts, is the first half of Purnima. */
function getBhadraEnd(purnima: Tithi): number {
  return interpolateInstant(purnima, 1 / 2);
}

function isRohini(instant: number): boolean {
  return findNakshatra(instant).name === "Rohini";
}

function selectSmartaJanmashtami(input: RuleInput): number {
  const { observer, tithi } = input;
  const dayNumber = selectPeriodDay(input, getNishita);
  const isPostponed =
    containsInstant(tithi, observer.getSunrise(dayNumber + 1)) &&
    isRohini(getSolarMidnight(observer, dayNumber + 1)) &&
    !isRohini(getSolarMidnight(observer, dayNumber));
  return isPostponed ? dayNumber + 1 : dayNumber;
}

function selectVaishnavaJanmashtami({ observer, tithi }: RuleInput): number {
  const firstDay = findNextSunriseDay(observer, tithi);
  if (countSunrises(observer, tithi) < 2) return firstDay;

  // The first criterion that only one of the two days meets selects that day.
  const criteria: ((dayNumber: number) => boolean)[] = [
    (dayNumber) => isRohini(observer.getSunrise(dayNumber)),
    (dayNumber) =>
      isRohini(observer.getSunrise(dayNumber)) && isRohini(getSolarMidnight(observer, dayNumber)),
    (dayNumber) => [MONDAY, WEDNESDAY].includes(getWeekdayIndex(dayNumber)),
  ];
  const isPreferred = criteria.find((isMet) => isMet(firstDay) !== isMet(firstDay + 1));
  return isPreferred?.(firstDay + 1) ? firstDay + 1 : firstDay;
}

export const applyJanmashtamiRule: TimingRule = (input) => {
  const selectDay =
    input.tradition === "smarta" ? selectSmartaJanmashtami : selectVaishnavaJanmashtami;
  return createNishitaTiming(input.observer, selectDay(input));
};

function selectVaishnavaRamaNavami(input: RuleInput): number {
  const sunriseDay = findNextSunriseDay(input.observer, input.tithi);
  const ekadashiDay = selectFast({ ...input, tithi: getTithi(input.tithi.index + 2) }).dayNumber;
  // One day must remain for breaking this fast before the Ekadashi fast starts.
  return Math.min(sunriseDay, ekadashiDay - 2);
}

export const applyRamaNavamiRule: TimingRule = (input) => {
  const dayNumber =
    input.tradition === "smarta"
      ? selectPeriodDay(input, getMadhyahna, "mostCoveredOrLater")
      : selectVaishnavaRamaNavami(input);
  return {
    dayNumber,
    window: getMadhyahna(input.observer, dayNumber),
    windowLabel: "Midday worship",
  };
};

export const applyRakshaBandhanRule: TimingRule = (input) => {
  const { observer, tithi } = input;
  const { dayNumber } = createOutlastRule(getPratahkala)(input);
  const afterBhadra = { start: getBhadraEnd(tithi), end: tithi.end };
  const dayAndEvening = {
    start: observer.getSunrise(dayNumber),
    end: getPradosha(observer, dayNumber).end,
  };
  const window = intersectIntervals(afterBhadra, dayAndEvening) ?? afterBhadra;
  return { dayNumber, window, windowLabel: "Tie the rakhi" };
};

export const applyVasantPanchamiRule: TimingRule = ({ observer, tithi }) => {
  const firstDay = observer.findDay(tithi.start);
  const isOnFirstDay =
    tithi.start <= interpolateInstant(observer.getDaylight(firstDay), 1 / 2) &&
    tithi.end < getMadhyahna(observer, firstDay + 1).start;
  return createTithiTiming(tithi, isOnFirstDay ? firstDay : firstDay + 1);
};

export const applyGitaJayantiRule: TimingRule = (input) =>
  createTithiTiming(input.tithi, selectFast(input).dayNumber);

function selectHolikaDahanDay(input: RuleInput): number {
  const { observer, tithi } = input;
  const dayNumber = selectPeriodDay(input, getPradosha, "firstTouched");
  const isPostponed =
    getBhadraEnd(tithi) > getSolarMidnight(observer, dayNumber) &&
    tithi.end >= interpolateInstant(observer.getDaylight(dayNumber + 1), 7 / 8);
  return isPostponed ? dayNumber + 1 : dayNumber;
}

export const applyHolikaDahanRule: TimingRule = (input) => {
  const { observer, tithi } = input;
  const dayNumber = selectHolikaDahanDay(input);
  const pradosha = getPradosha(observer, dayNumber);
  const afterBhadra = { start: getBhadraEnd(tithi), end: getSolarMidnight(observer, dayNumber) };
  const window =
    intersectIntervals(afterBhadra, pradosha) ??
    intersectIntervals(afterBhadra, observer.getNight(dayNumber));
  // Almanacs differ on the hour when Bhadra outlasts midnight, so only the tithi is given.
  return window
    ? { dayNumber, window, windowLabel: "Light the fire" }
    : createTithiTiming(tithi, dayNumber);
};

export const applyHoliRule: TimingRule = (input) => {
  const dayNumber = selectHolikaDahanDay(input) + 1;
  return {
    dayNumber,
    window: input.observer.getDaylight(dayNumber),
    windowLabel: "Sunrise to sunset",
  };
};
