import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "./AppText";
import { Panel } from "./Panel";

/** Values longer than a date, such as a sentence, use a smaller style. */
const MAX_TITLE_LENGTH = 11;

interface StatTileProps {
  label: string;
  value: string;
  caption?: string;
  testID?: string;
}

export function StatTile({ label, value, caption, testID }: StatTileProps): ReactElement {
  return (
    <Panel accessible style={styles.tile}>
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
      <AppText testID={testID} variant={value.length > MAX_TITLE_LENGTH ? "headline" : "title"}>
        {value}
      </AppText>
      {caption !== undefined && (
        <AppText variant="caption" color="secondary">
          {caption}
        </AppText>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 0 },
});
