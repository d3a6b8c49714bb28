import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/layout";

import { AppText } from "./AppText";
import { Panel } from "./Panel";
import { SectionTitle } from "./SectionTitle";
import { Separator } from "./Separator";

interface ListGroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A panel of rows with separators between them. */
export function ListGroup({ title, footer, children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <Panel style={styles.panel}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
      </Panel>
      {footer !== undefined && (
        <AppText variant="caption" color="secondary" style={styles.footer}>
          {footer}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: SPACING.xs, gap: 0 },
  footer: { paddingHorizontal: SPACING.lg, marginTop: -SPACING.xs },
});
