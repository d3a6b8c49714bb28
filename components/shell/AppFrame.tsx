import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { Toast } from "@/components/ui";
import { usePalette } from "@/hooks/usePalette";

/** Wraps the navigator in the theme, gesture and keyboard roots. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const { background, tint } = usePalette();
  const baseTheme = useColorScheme() === "dark" ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background, primary: tint } };
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={theme}>{children}</ThemeProvider>
        <Toast />
        <StatusBar style="auto" />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
