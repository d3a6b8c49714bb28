import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, BeadEmblem, Panel } from "@/components/ui";
import { SPACING } from "@/constants/layout";
import type { Data } from "@/services/database";
import { formatShortDate } from "@/services/dates";
import { STREAK_MILESTONES } from "@/services/streaks";

export function BadgeRow({ badges }: Pick<Data, "badges">): ReactElement {
  return (
    <Panel style={styles.badges}>
      {STREAK_MILESTONES.map(({ days, name }) => {
        const date = days in badges ? formatShortDate(badges[days].awardedOn) : null;
        return (
          <View
            key={days}
            accessible
            role="img"
            aria-label={`${name}, ${days} days, ${date ? `awarded ${date}` : "not yet awarded"}`}
            style={styles.badge}
          >
            <BeadEmblem label={String(days)} isEarned={date !== null} />
            <AppText variant="captionBold" color={date ? "text" : "secondary"} style={styles.name}>
              {name}
            </AppText>
            {date !== null && (
              <AppText variant="caption" color="secondary">
                {date}
              </AppText>
            )}
          </View>
        );
      })}
    </Panel>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-evenly",
    rowGap: SPACING.lg,
  },
  badge: { minWidth: 96, alignItems: "center" },
  name: { marginTop: SPACING.xs },
});
