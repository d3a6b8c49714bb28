import type { TextStyle } from "react-native";

interface TypeStyle {
  fontSize: number;
  /** Leaves room for the marks above and below Indic scripts. */
  lineHeight: number;
  fontWeight: TextStyle["fontWeight"];
  /** Large styles grow less than body text, as the platforms' own styles do. */
  maxScale: number;
}

export const TYPE_STYLES = {
  figure: { fontSize: 40, lineHeight: 48, fontWeight: "700", maxScale: 1.3 },
  largeTitle: { fontSize: 34, lineHeight: 44, fontWeight: "700", maxScale: 1.25 },
  title: { fontSize: 22, lineHeight: 30, fontWeight: "700", maxScale: 1.6 },
  headline: { fontSize: 17, lineHeight: 24, fontWeight: "600", maxScale: 2 },
  body: { fontSize: 17, lineHeight: 24, fontWeight: "400", maxScale: 2 },
  subhead: { fontSize: 15, lineHeight: 21, fontWeight: "400", maxScale: 2 },
  subheadBold: { fontSize: 15, lineHeight: 21, fontWeight: "600", maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: "400", maxScale: 2 },
  captionBold: { fontSize: 13, lineHeight: 18, fontWeight: "600", maxScale: 2 },
  controlLabel: { fontSize: 11, lineHeight: 15, fontWeight: "500", maxScale: 1.15 },
} satisfies Record<string, TypeStyle>;

export type TypeVariant = keyof typeof TYPE_STYLES;
