import type { ReactElement } from "react";
import { StyleSheet, TextInput } from "react-native";

import type { KeyCaptureProps } from "../ui";

/** React Native delivers hardware keys only to a focused text input. */
export function NativeKeyCapture({ onKey }: KeyCaptureProps): ReactElement {
  return (
    <TextInput
      aria-hidden
      autoFocus
      caretHidden
      autoCorrect={false}
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      value=""
      onSubmitEditing={() => onKey()}
      onChangeText={(text) => text.endsWith(" ") && onKey()}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { position: "absolute", width: 1, height: 1, opacity: 0 },
});
