import type { ReactElement, ReactNode } from "react";

import { AppText } from "./AppText";
import { Panel } from "./Panel";
import { ProgressBar } from "./ProgressBar";
import { Row } from "./Row";

interface ProgressPanelProps {
  title: string;
  value: string;
  fraction: number;
  caption?: string;
  onPress?: () => void;
  children?: ReactNode;
}

export function ProgressPanel({
  title,
  value,
  fraction,
  caption,
  onPress,
  children,
}: ProgressPanelProps): ReactElement {
  return (
    <Panel onPress={onPress}>
      <Row isSpread>
        <AppText variant="headline">{title}</AppText>
        <AppText variant="subhead" color="secondary">
          {value}
        </AppText>
      </Row>
      <ProgressBar label="Progress" fraction={fraction} />
      {caption !== undefined && (
        <AppText variant="caption" color="secondary">
          {caption}
        </AppText>
      )}
      {children}
    </Panel>
  );
}
