import { getWeekdayIndex } from "./day-numbers";
import {
  applyMoonriseRule,
  applyNishitaRule,
  applySunriseRule,
  createPeriodRule,
  type RuleInput,
} from "./day-rules";
import { getEkadashi } from "./ekadashi";
import { getPurnimantaMonthName } from "./ephemeris";
import type { MonthName } from "./names";
import { getPradosha } from "./periods";
import type { Occurrence } from "./types";

const TUESDAY = 2;

/** Indexed by weekday, from Sunday. */
const PRADOSHAS = [
  ["Ravi", "Chant the Mahamrityunjaya mantra at dusk, for health and long life."],
  ["Soma", "Chant Om Namah Shivaya at dusk on Shiva’s own day, for a quiet mind."],
  ["Bhauma", "Chant to Shiva and Hanuman at dusk, for freedom from debt and illness."],
  ["Budha", "Chant to Shiva at dusk, and offer the japa for your studies."],
  ["Guru", "Chant to Dakshinamurti at dusk, remembering your teachers."],
  ["Shukra", "Chant to Shiva and Parvati at dusk, for harmony at home."],
  ["Shani", "Light a sesame-oil lamp at dusk and chant to Shiva, for endurance."],
];

/** The form of Ganesha that each amanta month's Sankashti honours. */
const SANKASHTI_NAMES: Record<MonthName | "Adhika", string> = {
  Chaitra: "Vikata",
  Vaishakha: "Ekadanta",
  Jyeshtha: "Krishnapingala",
  Ashadha: "Gajanana",
  Shravana: "Heramba",
  Bhadrapada: "Vighnaraja",
  Ashwina: "Vakratunda",
  Kartika: "Ganadhipa",
  Margashirsha: "Akhuratha",
  Pausha: "Lambodara",
  Magha: "Dwijapriya",
  Phalguna: "Bhalachandra",
  Adhika: "Vibhuvana",
};

const DEFAULT_MOON_SUGGESTIONS = {
  Purnima: "Add a mala by moonlight, and give thanks for the month’s practice.",
  Amavasya: "Keep your japa quiet, and remember your ancestors.",
};

const MOON_SUGGESTIONS: Partial<Record<string, string>> = {
  "Pausha Purnima": "Bathe at dawn, and begin a month of early-morning japa.",
  "Magha Purnima": "Bathe at dawn, chant to Vishnu, and give food or warm clothes.",
  "Jyeshtha Purnima": "Remember Savitri’s resolve, and chant for those you love.",
  "Shravana Purnima": "Renew your study, and add malas of the Gayatri.",
  "Kartika Purnima": "Light lamps at dusk, and chant to Shiva or Vishnu beside them.",
  "Magha Amavasya": "This is Mauni Amavasya: keep silence, and repeat your mantra in the mind.",
  "Jyeshtha Amavasya": "Light a sesame-oil lamp, chant to Shani, and remember your ancestors.",
  "Shravana Amavasya": "Plant or water a tree, chant to Shiva, and remember your ancestors.",
};

const applyPradoshaRule = createPeriodRule(getPradosha, "Evening worship");

function getPradoshaVrata(input: RuleInput): Occurrence {
  const timing = applyPradoshaRule(input);
  const [prefix, suggestion] = PRADOSHAS[getWeekdayIndex(timing.dayNumber)];
  return { type: "Pradosha", name: `${prefix} Pradosha`, suggestion, ...timing };
}

function getSankashti(input: RuleInput): Occurrence {
  const timing = applyMoonriseRule(input);
  const form = SANKASHTI_NAMES[input.tithi.isAdhika ? "Adhika" : input.tithi.month];
  const suffix = getWeekdayIndex(timing.dayNumber) === TUESDAY ? " (Angarki)" : "";
  return {
    type: "Sankashti",
    name: `${form} Sankashti${suffix}`,
    suggestion: `Fast until you see the moon, and chant to Ganesha as ${form}.`,
    ...timing,
  };
}

function getMasikShivaratri(input: RuleInput): Occurrence {
  return {
    type: "Masik Shivaratri",
    name: "Masik Shivaratri",
    suggestion: "Stay up if you can, and chant Om Namah Shivaya in the middle of the night.",
    ...applyNishitaRule(input),
  };
}

function getMoonDay(input: RuleInput, type: "Purnima" | "Amavasya"): Occurrence {
  const name = `${getPurnimantaMonthName(input.tithi)} ${type}`;
  const suggestion = MOON_SUGGESTIONS[name] ?? DEFAULT_MOON_SUGGESTIONS[type];
  return { type, name, suggestion, ...applySunriseRule(input) };
}

/** Returns the observances that the tithi has in every month, the adhika month included. */
export function listMonthlyOccurrences(input: RuleInput): Occurrence[] {
  const { name, paksha } = input.tithi;
  if (name === "Ekadashi") return [getEkadashi(input)];
  if (name === "Trayodashi") return [getPradoshaVrata(input)];
  if (name === "Purnima" || name === "Amavasya") return [getMoonDay(input, name)];
  if (name === "Chaturthi" && paksha === "Krishna") return [getSankashti(input)];
  if (name === "Chaturdashi" && paksha === "Krishna") return [getMasikShivaratri(input)];
  return [];
}
