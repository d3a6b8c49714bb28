import { SplashScreen } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { EmptyState } from "@/components/ui";
import { SPACING } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";
import { NewerFormatError } from "@/services/database";

interface ErrorScreenProps {
  error: unknown;
  retry: () => void;
}

/** Shown for a render error, and when the services cannot start. It must not use the services. */
export function ErrorScreen({ error, retry }: ErrorScreenProps): ReactElement {
  const palette = usePalette();
  useEffect(() => void SplashScreen.hideAsync(), []);
  return (
    <ScrollView
      style={{ backgroundColor: palette.background }}
      contentContainerStyle={styles.content}
    >
      {error instanceof NewerFormatError ? (
        <EmptyState
          icon="info"
          title="Update Smarani"
          message="Your practice was saved by a newer version of the app. It is untouched, and will open once you update."
        />
      ) : (
        <EmptyState
          icon="warning"
          title="Something went wrong"
          message="This screen could not be shown. Your saved practice has not been changed."
          action={{ label: "Try again", onPress: retry }}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", paddingVertical: SPACING.xxl },
});
