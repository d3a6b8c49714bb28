import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { ReminderLinkHandler } from "@/components/reminders/ReminderLinkHandler";
import { AppFrame } from "@/components/shell/AppFrame";
import { MAX_CONTENT_WIDTH } from "@/constants/layout";

export { ErrorScreen as ErrorBoundary } from "@/components/shell/ErrorScreen";

export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout(): ReactElement {
  // Screens size their margins from the window, which an iPad's page sheet does not fill.
  const editorPresentation =
    useWindowDimensions().width > MAX_CONTENT_WIDTH ? "fullScreenModal" : "modal";
  return (
    <AppFrame>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          presentation: route.name.startsWith("edit/") ? editorPresentation : "card",
        })}
      >
        <Stack.Screen name="(tabs)" />
        {/* A sliding tap made with closed eyes must not swipe the counter away. */}
        <Stack.Screen name="counter/[mantraId]" options={{ gestureEnabled: false }} />
        <Stack.Screen name="run/[runId]" options={{ gestureEnabled: false }} />
      </Stack>
      <ReminderLinkHandler />
    </AppFrame>
  );
}
