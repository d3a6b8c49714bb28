import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/layout";
import { useContentPadding } from "@/hooks/useContentPadding";
import { useGoBack } from "@/hooks/useGoBack";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Row } from "./Row";
import { ScreenFrame } from "./ScreenFrame";

interface ModalScreenProps {
  title: string;
  children: ReactNode;
}

/** The frame of a route under app/edit/: a fixed title bar with a close button. */
export function ModalScreen({ title, children }: ModalScreenProps): ReactElement {
  const goBack = useGoBack();
  const { paddingHorizontal } = useContentPadding();
  return (
    <ScreenFrame>
      <Row style={[styles.bar, { paddingHorizontal }]}>
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
        <IconButton
          icon="close"
          label="Cancel"
          color="text"
          background="surface"
          onPress={goBack}
        />
      </Row>
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  title: { flex: 1, paddingLeft: SPACING.xs },
});
