import type { ReactElement } from "react";
import { FlexWidget, TextWidget } from "react-native-android-widget";

import { RADIUS, SPACING } from "@/constants/layout";
import type { Palette } from "@/constants/palette";
import type { WidgetContent } from "@/device/widget";

export const COUNT_ACTION = "COUNT";

interface JapaWidgetProps {
  content: WidgetContent;
  palette: Palette;
}

/** Drawn into Android RemoteViews, so it can use only widget primitives and no hooks. */
export function JapaWidget({ content, palette }: JapaWidgetProps): ReactElement {
  const frameStyle = { ...styles.frame, backgroundColor: palette.surface };

  if (content === null) {
    return (
      <FlexWidget
        clickAction="OPEN_URI"
        clickActionData={{ uri: "smarani://settings/widget" }}
        accessibilityLabel="Choose a mantra for the Smarani widget"
        style={frameStyle}
      >
        <TextWidget text="Smarani" style={{ ...styles.caption, color: palette.secondary }} />
        <TextWidget
          text="Choose a mantra to count here"
          style={{ ...styles.title, color: palette.tint }}
        />
      </FlexWidget>
    );
  }

  const { mantraName, date, total, step, isSaved } = content;
  const hint = isSaved ? `Tap to add ${step}` : "Not saved";
  return (
    <FlexWidget
      clickAction={COUNT_ACTION}
      accessibilityLabel={`${mantraName}, ${total} on ${date}. ${hint}`}
      style={frameStyle}
    >
      <FlexWidget style={styles.heading}>
        <TextWidget
          text={mantraName}
          maxLines={1}
          truncate="END"
          style={{ ...styles.title, color: palette.text }}
        />
        <TextWidget text={date} style={{ ...styles.caption, color: palette.secondary }} />
      </FlexWidget>
      <TextWidget text={total} maxLines={1} style={{ ...styles.total, color: palette.text }} />
      <TextWidget
        text={hint}
        style={{ ...styles.hint, color: isSaved ? palette.tint : palette.danger }}
      />
    </FlexWidget>
  );
}

const styles = {
  frame: {
    width: "match_parent",
    height: "match_parent",
    justifyContent: "space-between",
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.panel,
  },
  heading: { width: "match_parent" },
  title: { fontSize: 15, fontWeight: "600" },
  caption: { fontSize: 13 },
  total: { fontSize: 32, fontWeight: "700" },
  hint: { fontSize: 13, fontWeight: "600" },
} as const;
