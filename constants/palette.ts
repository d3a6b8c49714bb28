const light = {
  background: "#F4F2EF",
  surface: "#FFFFFF",
  fill: "#E9E5E0",
  separator: "#E4E0DA",
  outline: "#8C847B",
  text: "#17130F",
  secondary: "#6B645C",
  tint: "#B04A06",
  tintWash: "#FBEBDD",
  onTint: "#FFFFFF",
  danger: "#B3261E",
  dangerWash: "#FCE9E7",
  scrim: "#17130F73",
  shadow: "#17130F1F",
  switchThumb: "#FFFFFF",
  chartMuted: "#CFC8BF",
  beadPendingHighlight: "#E2D6C8",
  beadPendingShade: "#A8937E",
  markerEkadashi: "#B04A06",
  markerFestival: "#C2185B",
  markerMoon: "#5149B8",
  markerVrata: "#00796B",
  markerYoga: "#8C847B",
} as const;

export type ColorToken = keyof typeof light;
export type Palette = Record<ColorToken, `#${string}`>;

const dark: Palette = {
  background: "#000000",
  surface: "#1D1B19",
  fill: "#2E2B28",
  separator: "#35312D",
  outline: "#7D766E",
  text: "#FAF6F0",
  secondary: "#A39C93",
  tint: "#FFA940",
  tintWash: "#3A2810",
  onTint: "#1F1200",
  danger: "#FF8A80",
  dangerWash: "#3D1815",
  scrim: "#000000B3",
  shadow: "#00000099",
  switchThumb: "#FFFFFF",
  chartMuted: "#4F4A45",
  beadPendingHighlight: "#6E5647",
  beadPendingShade: "#33271F",
  markerEkadashi: "#FFA940",
  markerFestival: "#FF7FAE",
  markerMoon: "#A9A3FF",
  markerVrata: "#4DD0BE",
  markerYoga: "#8F887F",
};

export const PALETTES: Record<"light" | "dark", Palette> = { light, dark };

/** Colours of drawn objects, which are the same in both themes. */
export const ARTWORK = {
  beadHighlight: "#FFC877",
  beadShade: "#C9620F",
  beadOutline: "#FFF1DC",
  glow: "#FFA940",
  sumeruHighlight: "#E8664A",
  sumeruShade: "#92230F",
  tassel: "#C9412B",
  nightSky: "#25224F",
  moonLit: "#F7EBC8",
  moonDark: "#3E3A6E",
  moonOutline: "#8E89C4",
  iconBackground: "#1F1200",
  screenOffBackground: "#000000",
  screenOffText: "#857E76",
} as const;
