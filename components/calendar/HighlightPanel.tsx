import { useRouter } from "expo-router";
import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Icon, Panel, Row } from "@/components/ui";
import { SPACING } from "@/constants/layout";
import { useAlmanac } from "@/hooks/useAlmanac";
import { useEnvironment } from "@/hooks/useEnvironment";
import { useLocation } from "@/hooks/useLocation";
import { getHighlight } from "@/services/panchanga";

import { ObservanceArtwork } from "./ObservanceArtwork";

export function HighlightPanel(): ReactElement {
  const router = useRouter();
  const almanac = useAlmanac();
  const environment = useEnvironment();
  const { name: locationName, deviceZoneName } = useLocation();
  const { title, type, moonPhase, timing, description, paranaNote } = useMemo(
    () => getHighlight(almanac, environment),
    [almanac, environment],
  );
  const locationNote =
    deviceZoneName === null ? locationName : `${locationName}, shown in ${deviceZoneName}`;
  return (
    <Panel testID="highlight" onPress={() => router.navigate("/calendar")}>
      <Row gap={SPACING.md}>
        {moonPhase !== undefined && <ObservanceArtwork type={type} moonPhase={moonPhase} />}
        <View style={styles.text}>
          <AppText variant="headline">{title}</AppText>
          <AppText variant="caption" color="secondary">
            {timing === undefined ? locationNote : `${timing} · ${locationNote}`}
          </AppText>
          {description !== undefined && (
            <AppText variant="subhead" color="secondary">
              {description}
            </AppText>
          )}
          {paranaNote !== undefined && (
            <AppText variant="subheadBold" color="tint">
              {paranaNote}
            </AppText>
          )}
        </View>
        <Icon name="chevronRight" color="secondary" />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
});
