import type { WidgetRepresentation } from "react-native-android-widget";
import { createStore } from "zustand/vanilla";

import type { WidgetHost } from "@/device/widget";
import { buildWidgetViews } from "@/widget";

/** What was last drawn on the simulated home screen. */
export const homeScreen = createStore<{ widget: WidgetRepresentation | null }>(() => ({
  widget: null,
}));

export const browserWidgetHost: WidgetHost = {
  render: async (content) => homeScreen.setState({ widget: buildWidgetViews(content) }),
};
