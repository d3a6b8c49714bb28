import type { ReactElement, ReactNode } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADIUS, SPACING } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Row } from "./Row";

interface SheetProps {
  title: string;
  /** Omit for work that cannot be cancelled. */
  onClose?: () => void;
  children: ReactNode;
}

/** A modal bottom sheet, shown for as long as it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? "none" : "fade"}
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={() => onClose?.()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.backdrop,
          { backgroundColor: palette.scrim, paddingTop: insets.top + SPACING.xl },
        ]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          style={[
            styles.sheet,
            { backgroundColor: palette.background, borderColor: palette.separator },
          ]}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
          >
            <Row style={styles.header}>
              <AppText role="heading" variant="title" style={styles.title}>
                {title}
              </AppText>
              {onClose && (
                <IconButton icon="close" label="Close" color="secondary" onPress={onClose} />
              )}
            </Row>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  sheet: {
    width: "100%",
    maxWidth: 520,
    flexShrink: 1,
    overflow: "hidden",
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  content: { padding: SPACING.lg, paddingTop: SPACING.md, gap: SPACING.md },
  header: { minHeight: 48, marginRight: -SPACING.sm },
  title: { flex: 1, paddingLeft: SPACING.xs },
});
