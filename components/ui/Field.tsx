import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** The label above an input, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="captionBold" color="secondary">
        {label}
      </AppText>
      {children}
      {error !== undefined && (
        <AppText role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color="secondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, paddingVertical: 2 },
});
