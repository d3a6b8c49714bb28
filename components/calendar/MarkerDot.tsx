import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

import type { Marker } from "./markers";

/** Each marker has a shape as well as a colour, for readers who cannot tell the colours apart. */
export function MarkerDot({ marker }: { marker: Marker }): ReactElement {
  const color = usePalette()[marker];
  const colorStyle = marker === "markerMoon" ? { borderColor: color } : { backgroundColor: color };
  return <View style={[styles[marker], colorStyle]} />;
}

const styles = StyleSheet.create({
  markerEkadashi: { width: 12, height: 6, borderRadius: RADIUS.round },
  markerFestival: { width: 6, height: 6, borderRadius: 1, transform: [{ rotate: "45deg" }] },
  markerMoon: { width: 8, height: 8, borderRadius: RADIUS.round, borderWidth: 2 },
  markerVrata: { width: 6, height: 6, borderRadius: RADIUS.round },
  markerYoga: { width: 4, height: 4, borderRadius: RADIUS.round },
});
