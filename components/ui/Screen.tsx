import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { SPACING } from "@/constants/layout";
import { useContentPadding } from "@/hooks/useContentPadding";

import { ScreenFrame } from "./ScreenFrame";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
}

/** A scrolling screen with a large title. */
export function Screen({ children, ...headerProps }: ScreenProps): ReactElement {
  return (
    <ScreenFrame>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, useContentPadding()]}
      >
        <ScreenHeader {...headerProps} />
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
