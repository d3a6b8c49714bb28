import {
  applyMoonriseRule,
  applyNishitaRule,
  applySunriseRule,
  createOutlastRule,
  createPeriodRule,
  type RuleInput,
  type TimingRule,
} from "./day-rules";
import {
  applyGitaJayantiRule,
  applyHolikaDahanRule,
  applyHoliRule,
  applyJanmashtamiRule,
  applyRakshaBandhanRule,
  applyRamaNavamiRule,
  applyVasantPanchamiRule,
} from "./festival-rules";
import type { MonthName, Paksha, TithiName } from "./names";
import { getAparahna, getArunodaya, getMadhyahna, getPradosha, getPratahkala } from "./periods";
import type { Occurrence } from "./types";

interface Festival {
  name: string;
  /** The month is amanta. */
  lunarDate: `${MonthName} ${Paksha} ${TithiName}`;
  applyRule: TimingRule;
  suggestion: string;
}

const FESTIVALS: Festival[] = [
  {
    name: "Ugadi, Gudi Padwa",
    lunarDate: "Chaitra Shukla Pratipada",
    applyRule: applySunriseRule,
    suggestion: "Begin the new year with a sankalpa for your japa.",
  },
  {
    name: "Chaitra Navratri begins",
    lunarDate: "Chaitra Shukla Pratipada",
    applyRule: applySunriseRule,
    suggestion: "Start nine days of Devi japa, with the same count each day.",
  },
  {
    name: "Rama Navami",
    lunarDate: "Chaitra Shukla Navami",
    applyRule: applyRamaNavamiRule,
    suggestion: "Fast, and chant Rama’s name at midday, the hour of his birth.",
  },
  {
    name: "Hanuman Jayanti",
    lunarDate: "Chaitra Shukla Purnima",
    applyRule: applySunriseRule,
    suggestion: "Recite the Hanuman Chalisa at sunrise, then chant Rama’s name.",
  },
  {
    name: "Akshaya Tritiya",
    lunarDate: "Vaishakha Shukla Tritiya",
    applyRule: createOutlastRule(getPratahkala),
    suggestion: "Begin a mantra or a vow, and give: today’s merit is said never to fade.",
  },
  {
    name: "Buddha Purnima",
    lunarDate: "Vaishakha Shukla Purnima",
    applyRule: applySunriseRule,
    suggestion: "Sit in silence after your japa, and wish all beings well.",
  },
  {
    name: "Rath Yatra",
    lunarDate: "Ashadha Shukla Dwitiya",
    applyRule: applySunriseRule,
    suggestion: "Chant to Jagannatha as you walk, or join a kirtan.",
  },
  {
    name: "Guru Purnima",
    lunarDate: "Ashadha Shukla Purnima",
    applyRule: applySunriseRule,
    suggestion: "Honour your teacher, and repeat the mantra you were given.",
  },
  {
    name: "Nag Panchami",
    lunarDate: "Shravana Shukla Panchami",
    applyRule: createOutlastRule(getPratahkala),
    suggestion: "Chant to Shiva in the morning, and harm no creature.",
  },
  {
    name: "Raksha Bandhan",
    lunarDate: "Shravana Shukla Purnima",
    applyRule: applyRakshaBandhanRule,
    suggestion: "Offer a mala for the safety of your brothers and sisters.",
  },
  {
    name: "Krishna Janmashtami",
    lunarDate: "Shravana Krishna Ashtami",
    applyRule: applyJanmashtamiRule,
    suggestion: "Fast, and chant Krishna’s names until his birth at midnight.",
  },
  {
    name: "Ganesh Chaturthi",
    lunarDate: "Bhadrapada Shukla Chaturthi",
    applyRule: createPeriodRule(getMadhyahna, "Midday worship"),
    suggestion: "Offer durva grass at midday, and chant Om Gam Ganapataye Namah.",
  },
  {
    name: "Sarva Pitru Amavasya",
    lunarDate: "Bhadrapada Krishna Amavasya",
    applyRule: createPeriodRule(getAparahna, "Afternoon rites"),
    suggestion: "Offer water and sesame, and dedicate your japa to all your ancestors.",
  },
  {
    name: "Sharad Navratri begins",
    lunarDate: "Ashwina Shukla Pratipada",
    applyRule: applySunriseRule,
    suggestion: "Set up the kalasha in the morning, and start nine nights of Devi japa.",
  },
  {
    name: "Durga Ashtami",
    lunarDate: "Ashwina Shukla Ashtami",
    applyRule: applySunriseRule,
    suggestion: "Chant to Durga, above all as Ashtami turns to Navami.",
  },
  {
    name: "Maha Navami",
    lunarDate: "Ashwina Shukla Navami",
    applyRule: createPeriodRule(getAparahna, "Afternoon worship", "firstTouched"),
    suggestion: "Complete your Navratri count, and offer it to the Devi.",
  },
  {
    name: "Vijayadashami",
    lunarDate: "Ashwina Shukla Dashami",
    applyRule: createPeriodRule(getAparahna, "Afternoon worship", "firstTouched"),
    suggestion: "Begin a new mantra or a new study in the afternoon.",
  },
  {
    name: "Sharad Purnima",
    lunarDate: "Ashwina Shukla Purnima",
    applyRule: applyNishitaRule,
    suggestion: "Keep a vigil in the moonlight, chanting to Lakshmi or Krishna.",
  },
  {
    name: "Karwa Chauth",
    lunarDate: "Ashwina Krishna Chaturthi",
    applyRule: applyMoonriseRule,
    suggestion: "Fast until moonrise, and chant to Gauri for your partner’s long life.",
  },
  {
    name: "Dhanteras",
    lunarDate: "Ashwina Krishna Trayodashi",
    applyRule: createPeriodRule(getPradosha, "Evening worship", "mostCoveredOrLater"),
    suggestion: "Set a lamp at the door, and chant to Dhanvantari for health.",
  },
  {
    name: "Naraka Chaturdashi",
    lunarDate: "Ashwina Krishna Chaturdashi",
    applyRule: createPeriodRule(getArunodaya, "Dawn bath"),
    suggestion: "Take an oil bath before sunrise, then chant Krishna’s name.",
  },
  {
    name: "Diwali",
    lunarDate: "Ashwina Krishna Amavasya",
    applyRule: createPeriodRule(getPradosha, "Lakshmi puja", "mostCoveredOrLater"),
    suggestion: "Light the lamps after sunset, and chant Lakshmi’s mantra.",
  },
  {
    name: "Govardhan Puja",
    lunarDate: "Kartika Shukla Pratipada",
    applyRule: createOutlastRule(getMadhyahna),
    suggestion: "Offer food to Krishna, share it, and chant to Govinda.",
  },
  {
    name: "Bhai Dooj",
    lunarDate: "Kartika Shukla Dwitiya",
    applyRule: createPeriodRule(getAparahna, "Afternoon blessing", "mostCoveredOrLater"),
    suggestion: "Share a meal with a brother or sister, and offer a mala for them.",
  },
  {
    name: "Chhath Puja",
    lunarDate: "Kartika Shukla Shashthi",
    applyRule: applySunriseRule,
    suggestion: "Offer water to the setting sun, and chant to Surya.",
  },
  {
    name: "Gita Jayanti",
    lunarDate: "Margashirsha Shukla Ekadashi",
    applyRule: applyGitaJayantiRule,
    suggestion: "Read the Bhagavad Gita aloud: one chapter, or all eighteen.",
  },
  {
    name: "Vasant Panchami",
    lunarDate: "Magha Shukla Panchami",
    applyRule: applyVasantPanchamiRule,
    suggestion: "Chant to Saraswati before noon, and begin learning a new text.",
  },
  {
    name: "Maha Shivaratri",
    lunarDate: "Magha Krishna Chaturdashi",
    applyRule: applyNishitaRule,
    suggestion: "Fast, and chant Om Namah Shivaya through the four watches of the night.",
  },
  {
    name: "Holika Dahan",
    lunarDate: "Phalguna Shukla Purnima",
    applyRule: applyHolikaDahanRule,
    suggestion: "Remember Prahlada by the fire, and chant to Narasimha.",
  },
  {
    name: "Holi",
    lunarDate: "Phalguna Shukla Purnima",
    applyRule: applyHoliRule,
    suggestion: "Sing the names of Radha and Krishna, and mend a quarrel.",
  },
];

export function listFestivals(input: RuleInput): Occurrence[] {
  const { tithi } = input;
  if (tithi.isAdhika) return [];
  const lunarDate = `${tithi.month} ${tithi.paksha} ${tithi.name}`;
  return FESTIVALS.filter((festival) => festival.lunarDate === lunarDate).map(
    ({ name, suggestion, applyRule }) => ({
      type: "Festival",
      name,
      suggestion,
      ...applyRule(input),
    }),
  );
}
