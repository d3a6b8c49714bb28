import { Stack } from "expo-router";
import type { ReactElement } from "react";

/** The stack inside a tab. Screens draw their own large titles, which Android's header lacks. */
export function TabStack(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
