import type { ColorToken } from "@/constants/palette";
import type { Observance, ObservanceType } from "@/services/panchanga";

export const MARKER_LABELS = {
  markerEkadashi: "Ekadashi",
  markerFestival: "Festival, eclipse",
  markerMoon: "Full, new moon",
  markerVrata: "Other vratas",
  markerYoga: "Yoga",
} satisfies Partial<Record<ColorToken, string>>;

export type Marker = keyof typeof MARKER_LABELS;

export const MARKER_BY_TYPE: Record<ObservanceType, Marker> = {
  Ekadashi: "markerEkadashi",
  Eclipse: "markerFestival",
  Festival: "markerFestival",
  Sankranti: "markerFestival",
  Purnima: "markerMoon",
  Amavasya: "markerMoon",
  Pradosha: "markerVrata",
  Sankashti: "markerVrata",
  "Masik Shivaratri": "markerVrata",
  "Guru Pushya": "markerYoga",
  "Ravi Pushya": "markerYoga",
  "Amrita Siddhi": "markerYoga",
  "Sarvartha Siddhi": "markerYoga",
};

export const MARKERS: Marker[] = [...new Set(Object.values(MARKER_BY_TYPE))];

export function listMarkers(observances: Observance[]): Marker[] {
  return [...new Set(observances.map(({ type }) => MARKER_BY_TYPE[type]))];
}
