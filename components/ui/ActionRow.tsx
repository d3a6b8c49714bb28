import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/layout";

import { IconButton } from "./IconButton";
import { Row } from "./Row";

interface ActionRowProps {
  editLabel: string;
  onEdit: () => void;
  children: ReactNode;
}

/** The buttons at the foot of a record's panel, followed by its edit button. */
export function ActionRow({ editLabel, onEdit, children }: ActionRowProps): ReactElement {
  return (
    <Row style={styles.row}>
      <Row gap={SPACING.xs} style={styles.buttons}>
        {children}
      </Row>
      <IconButton icon="edit" label={editLabel} color="secondary" onPress={onEdit} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: SPACING.xs, marginRight: -SPACING.sm },
  buttons: { flex: 1, flexWrap: "wrap" },
});
