import { listSolarMonths, type SolarMonth } from "./ephemeris";
import { containsInstant, MINUTE_MS, type Interval } from "./intervals";
import type { SignName } from "./names";
import type { Observer } from "./observer";
import { getSolarMidnight } from "./periods";
import type { Occurrence } from "./types";

const SIXTEEN_GHATIS_MS = 16 * 24 * MINUTE_MS;

const SUGGESTIONS: Record<SignName, string> = {
  Mesha: "Open the solar year with the Gayatri, and set your intention for it.",
  Vrishabha: "Chant to Surya, and give water or feed a cow.",
  Mithuna: "Chant to Surya, thank the earth, and give clothes.",
  Karka: "The Sun turns south: chant to Vishnu, and remember your ancestors.",
  Simha: "The Sun enters its own sign: recite the Aditya Hridayam.",
  Kanya: "Chant to Surya, and honour the tools of your work.",
  Tula: "Bathe remembering the sacred rivers, then chant the Gayatri.",
  Vrishchika: "Chant to Surya, and begin a mandala of daily japa.",
  Dhanu: "Begin a month of Vishnu japa before dawn.",
  Makara: "The Sun turns north: bathe, chant the Gayatri, and share sesame and jaggery.",
  Kumbha: "Bathe, offer water to the Sun, and chant the Gayatri.",
  Meena: "Chant to Surya, and give the solar year’s last month to inner practice.",
};

function getSankranti(observer: Observer, { name, start }: SolarMonth): Occurrence {
  const entryDay = observer.findDay(start);
  const cutoff =
    name === "Makara" ? observer.getDaylight(entryDay).end : getSolarMidnight(observer, entryDay);
  const dayNumber = start < cutoff ? entryDay : entryDay + 1;
  const sunset = observer.getDaylight(dayNumber).end;
  return {
    type: "Sankranti",
    name: `${name} Sankranti`,
    suggestion: SUGGESTIONS[name],
    dayNumber,
    window: { start, end: start < sunset ? sunset : start + SIXTEEN_GHATIS_MS },
    windowLabel: "From the Sun’s entry",
  };
}

export function listSankrantis(observer: Observer, range: Interval): Occurrence[] {
  return listSolarMonths(range)
    .filter((solarMonth) => containsInstant(range, solarMonth.start))
    .map((solarMonth) => getSankranti(observer, solarMonth));
}
