import { createTithiTiming, type RuleInput } from "./day-rules";
import { selectFast } from "./ekadashi-rules";
import type { MonthName, Paksha } from "./names";
import { getParana } from "./parana";
import type { Occurrence } from "./types";

type EkadashiText = [name: string, suggestion: string];

/** Keyed by amanta month. */
const EKADASHIS: Record<MonthName | "Adhika", Record<Paksha, EkadashiText>> = {
  Chaitra: {
    Shukla: ["Kamada", "Fast, and offer the year’s first Ekadashi japa to Vasudeva."],
    Krishna: ["Varuthini", "Fast, chant to Vamana for protection, and give food."],
  },
  Vaishakha: {
    Shukla: ["Mohini", "Fast, and chant Rama’s name to loosen an attachment."],
    Krishna: ["Apara", "Fast, chant to Trivikrama, and speak only what is true."],
  },
  Jyeshtha: {
    Shukla: ["Nirjala", "Fast, without water only if your health allows. Chant to Vishnu."],
    Krishna: ["Yogini", "Fast, and offer your Narayana japa for someone who is ill."],
  },
  Ashadha: {
    Shukla: ["Devshayani", "Fast, and take up a japa vow for the four months of Chaturmasya."],
    Krishna: ["Kamika", "Fast, light a lamp by the tulasi, and chant Vishnu’s names."],
  },
  Shravana: {
    Shukla: ["Shravana Putrada", "Fast, and chant to Gopala for the children in your life."],
    Krishna: ["Aja", "Fast, chant to Hrishikesha, and keep a promise you have put off."],
  },
  Bhadrapada: {
    Shukla: ["Parsva", "Fast, chant to Vamana, and renew your vow halfway through Chaturmasya."],
    Krishna: ["Indira", "Fast, and dedicate your Vishnu japa to your ancestors."],
  },
  Ashwina: {
    Shukla: ["Papankusha", "Fast, chant to Padmanabha, and keep some hours of silence."],
    Krishna: ["Rama", "Fast, and chant to Lakshmi and Keshava as Diwali nears."],
  },
  Kartika: {
    Shukla: ["Devutthana", "Fast, wake Vishnu with kirtan, and complete your Chaturmasya vow."],
    Krishna: ["Utpanna", "Fast and chant to Vishnu. A good day to start keeping Ekadashi."],
  },
  Margashirsha: {
    Shukla: ["Mokshada", "Fast, chant to Damodara, and read from the Gita."],
    Krishna: ["Saphala", "Fast, offer fruit and a lamp, and chant to Narayana into the night."],
  },
  Pausha: {
    Shukla: ["Pausha Putrada", "Fast, and chant Vishnu mantras for your family’s well-being."],
    Krishna: ["Shattila", "Fast, chant Krishna’s name, and give sesame or food."],
  },
  Magha: {
    Shukla: ["Jaya", "Fast, and recite or listen to the Vishnu Sahasranama."],
    Krishna: ["Vijaya", "Fast, and chant Rama’s name for strength in a hard task."],
  },
  Phalguna: {
    Shukla: ["Amalaki", "Fast, offer amla fruit, and chant Vishnu mantras."],
    Krishna: ["Papamochani", "Fast, chant to Vishnu, and ask forgiveness as the year closes."],
  },
  Adhika: {
    Shukla: ["Padmini", "Fast, and add malas for Purushottama in this extra month."],
    Krishna: ["Parama", "Fast, chant to Purushottama, and give what you can spare."],
  },
};

export function getEkadashi(input: RuleInput): Occurrence {
  const { tithi } = input;
  const [name, suggestion] = EKADASHIS[tithi.isAdhika ? "Adhika" : tithi.month][tithi.paksha];
  const fast = selectFast(input);
  const suffix = fast.mahadvadashi ? ` (${fast.mahadvadashi.name} Mahadvadashi)` : "";
  return {
    type: "Ekadashi",
    name: `${name} Ekadashi${suffix}`,
    suggestion,
    parana: getParana(input, fast),
    ...createTithiTiming(tithi, fast.dayNumber),
  };
}
