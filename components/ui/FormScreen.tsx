import { useNavigation, useRouter, type Href } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/constants/layout";
import { useContentPadding } from "@/hooks/useContentPadding";
import { useGoBack } from "@/hooks/useGoBack";
import { usePalette } from "@/hooks/usePalette";

import { Button } from "./Button";
import { ConfirmSheet } from "./ConfirmSheet";
import { ModalScreen } from "./ModalScreen";

/** Keeps a focused field and its error clear of the Save bar above the keyboard. */
const FOCUSED_FIELD_OFFSET = 120;

interface FormScreenProps {
  title: string;
  /** Leaving asks for confirmation while this is true. */
  isDirty: boolean;
  /** Closes the screen, without confirmation, when it becomes true. */
  isFinished: boolean;
  /** Opens after the form, in place of the screen that opened it. */
  nextHref?: Href;
  onSave: () => void;
  children: ReactNode;
}

export function FormScreen({
  title,
  isDirty,
  isFinished,
  nextHref,
  onSave,
  children,
}: FormScreenProps): ReactElement {
  const navigation = useNavigation();
  const padding = useContentPadding();
  const insets = useSafeAreaInsets();
  const palette = usePalette();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty && !isFinished, ({ data }) => setBlockedAction(data.action));

  const router = useRouter();
  const goBack = useGoBack();
  const closeScreen = useEffectEvent(() => (nextHref ? router.dismissTo(nextHref) : goBack()));
  useEffect(() => {
    if (isFinished) closeScreen();
  }, [isFinished]);

  return (
    <ModalScreen title={title}>
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[padding, styles.content]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        style={[padding, { backgroundColor: palette.background }]}
      >
        <Button label="Save" disabled={isFinished} onPress={onSave} />
      </KeyboardStickyView>
      {blockedAction && (
        <ConfirmSheet
          title="Discard your changes?"
          message="What you entered has not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={() => navigation.dispatch(blockedAction)}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingBottom: SPACING.lg },
});
