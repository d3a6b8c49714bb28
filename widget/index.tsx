import type { ReactElement } from "react";
import { requestWidgetUpdate, type WidgetTaskHandlerProps } from "react-native-android-widget";

import { PALETTES } from "@/constants/palette";
import type { WidgetContent, WidgetHost } from "@/device/widget";
import type { Core } from "@/services/core";
import { countWidgetTap, getWidgetContent } from "@/services/widget";

import { COUNT_ACTION, JapaWidget } from "./JapaWidget";

/** Must match the widget's name in the app config. */
const WIDGET_NAME = "Japa";

export function buildWidgetViews(content: WidgetContent): {
  light: ReactElement;
  dark: ReactElement;
} {
  return {
    light: <JapaWidget content={content} palette={PALETTES.light} />,
    dark: <JapaWidget content={content} palette={PALETTES.dark} />,
  };
}

/** Handles a tap or a system refresh. Android runs it headless when the app is closed. */
export function handleWidgetTask(
  core: Core,
  { widgetAction, clickAction, renderWidget }: Omit<WidgetTaskHandlerProps, "widgetInfo">,
): void {
  if (widgetAction === "WIDGET_CLICK" && clickAction === COUNT_ACTION) countWidgetTap(core);
  renderWidget(buildWidgetViews(getWidgetContent(core)));
}

export const widgetHost: WidgetHost = {
  render: (content) =>
    requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: () => buildWidgetViews(content) }),
};
