import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { MAX_CONTENT_WIDTH, SPACING } from "@/constants/layout";
import type { Mantra } from "@/services/database";

import { CounterGoals } from "./CounterGoals";
import { CounterHeader } from "./CounterHeader";
import { CounterHint } from "./CounterHint";
import { MediaProblemBanner } from "./MediaProblemBanner";
import { RingDisplay } from "./RingDisplay";
import { SessionStats } from "./SessionStats";
import { UnsavedBanner } from "./UnsavedBanner";

/** A lower landscape window, such as a split screen, keeps the totals inside the ring. */
const MIN_STATS_HEIGHT = 600;

interface CounterLayoutProps {
  mantra: Mantra;
  stepStatus?: ReactNode;
  controls: ReactNode;
}

/** Arranges the counter above its surface. Only buttons and banners take touches. */
export function CounterLayout({ mantra, stepStatus, controls }: CounterLayoutProps): ReactElement {
  const { width, height, fontScale } = useWindowDimensions();
  const isLandscape = width > height;
  const showsStats = isLandscape && height / fontScale >= MIN_STATS_HEIGHT;

  const ring = <RingDisplay malaSize={mantra.malaSize} showsTotals={!showsStats} />;
  const header = (
    <View style={styles.section}>
      <CounterHeader mantraName={mantra.name} />
      {stepStatus}
      <ScrollView style={{ maxHeight: height / 3 }} contentContainerStyle={styles.banners}>
        <UnsavedBanner />
        <MediaProblemBanner />
      </ScrollView>
    </View>
  );
  const footer = (
    <View style={styles.section}>
      <View style={styles.readout}>
        {showsStats && <SessionStats malaSize={mantra.malaSize} />}
        <CounterGoals mantra={mantra} />
        <CounterHint />
      </View>
      {controls}
    </View>
  );

  if (!isLandscape) {
    return (
      <SafeAreaView style={styles.portrait}>
        {header}
        {ring}
        {footer}
      </SafeAreaView>
    );
  }
  return (
    <SafeAreaView style={styles.landscape}>
      {ring}
      <View style={styles.sidebar}>
        {header}
        {footer}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  portrait: { flex: 1, paddingVertical: SPACING.lg, pointerEvents: "box-none" },
  landscape: {
    flex: 1,
    width: "100%",
    maxWidth: 1280,
    alignSelf: "center",
    flexDirection: "row",
    padding: SPACING.lg,
    pointerEvents: "box-none",
  },
  sidebar: { width: "44%", justifyContent: "center", pointerEvents: "box-none" },
  section: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    pointerEvents: "box-none",
  },
  readout: { gap: SPACING.md, paddingBottom: SPACING.xs, pointerEvents: "none" },
  banners: { gap: SPACING.sm },
});
