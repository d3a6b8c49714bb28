import { countSunrises, findNextSunriseDay, type RuleInput } from "./day-rules";
import { findNakshatra, getTithi, type Nakshatra, type Tithi } from "./ephemeris";
import type { NakshatraName } from "./names";
import type { Observer } from "./observer";
import { getArunodaya } from "./periods";

const MAHADVADASHI_BY_NAKSHATRA: Partial<Record<NakshatraName, string>> = {
  Punarvasu: "Jaya",
  Shravana: "Vijaya",
  Rohini: "Jayanti",
  Pushya: "Papanashini",
};

export interface Fast {
  dayNumber: number;
  /** Set when an ISKCON rule moves the fast to Dwadashi. */
  mahadvadashi?: { name: string; nakshatra?: Nakshatra };
}

function selectSmartaDay(observer: Observer, ekadashi: Tithi): number {
  const sunriseDay = findNextSunriseDay(observer, ekadashi);
  const sunriseCount = countSunrises(observer, ekadashi);
  if (sunriseCount === 0) return sunriseDay - 1;

  const lastSunriseDay = sunriseDay + sunriseCount - 1;
  // The fast must be broken within Dwadashi, so a kshaya Dwadashi moves it a day earlier.
  const isDwadashiKshaya = countSunrises(observer, getTithi(ekadashi.index + 1)) === 0;
  return isDwadashiKshaya ? lastSunriseDay - 1 : lastSunriseDay;
}

/** Returns true when Dashami has ended by the dawn of Ekadashi's first sunrise. */
function isShuddha(observer: Observer, ekadashi: Tithi): boolean {
  return ekadashi.start <= getArunodaya(observer, findNextSunriseDay(observer, ekadashi)).start;
}

function isVriddhi(observer: Observer, tithi: Tithi): boolean {
  return countSunrises(observer, tithi) > 1;
}

function selectVaishnavaDay(observer: Observer, ekadashi: Tithi): number {
  const sunriseDay = findNextSunriseDay(observer, ekadashi);
  if (countSunrises(observer, ekadashi) === 0) return sunriseDay;

  const isPostponed =
    !isShuddha(observer, ekadashi) ||
    isVriddhi(observer, ekadashi) ||
    isVriddhi(observer, getTithi(ekadashi.index + 1));
  return isPostponed ? sunriseDay + 1 : sunriseDay;
}

function findNakshatraMahadvadashi(observer: Observer, dwadashi: Tithi): Fast["mahadvadashi"] {
  const dayNumber = findNextSunriseDay(observer, dwadashi);
  const daylight = observer.getDaylight(dayNumber);
  const nakshatra = findNakshatra(daylight.start);
  const name = MAHADVADASHI_BY_NAKSHATRA[nakshatra.name];
  if (name === undefined || dwadashi.paksha === "Krishna") return undefined;
  if (nakshatra.end <= observer.getSunrise(dayNumber + 1)) return undefined;
  if (dwadashi.end <= daylight.end && nakshatra.name !== "Shravana") return undefined;
  return { name, nakshatra };
}

function findMahadvadashi(observer: Observer, ekadashi: Tithi): Fast["mahadvadashi"] {
  const dwadashi = getTithi(ekadashi.index + 1);
  // Unmilani and Trisprisha take precedence, and fall on the Vaishnava day.
  const isUnmilani = isShuddha(observer, ekadashi) && isVriddhi(observer, ekadashi);
  if (isUnmilani || countSunrises(observer, dwadashi) === 0) return undefined;

  const isPakshaExtended = isVriddhi(observer, getTithi(ekadashi.index + 4));
  return (
    findNakshatraMahadvadashi(observer, dwadashi) ??
    (isPakshaExtended ? { name: "Pakshavardhini" } : undefined)
  );
}

export function selectFast({ observer, tithi, tradition }: RuleInput): Fast {
  if (tradition === "smarta") return { dayNumber: selectSmartaDay(observer, tithi) };
  const mahadvadashi = tradition === "iskcon" ? findMahadvadashi(observer, tithi) : undefined;
  if (!mahadvadashi) return { dayNumber: selectVaishnavaDay(observer, tithi) };
  return { dayNumber: findNextSunriseDay(observer, getTithi(tithi.index + 1)), mahadvadashi };
}
