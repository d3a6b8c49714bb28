import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { AppText, Icon, Row, type IconName } from "@/components/ui";
import { SPACING } from "@/constants/layout";
import { useServices } from "@/hooks/useServices";
import { useSetting } from "@/hooks/useSettings";
import type { MediaStatus } from "@/services/inputs";

const MEDIA_LABELS: Record<MediaStatus, string> = {
  off: "Earbuds starting",
  starting: "Earbuds starting",
  ready: "Earbuds ready",
  interrupted: "Earbuds paused",
  failed: "Earbuds unavailable",
};

function StatusItem({ icon, label }: { icon: IconName; label: string }): ReactElement {
  return (
    <Row gap={SPACING.xs}>
      <Icon name={icon} size={14} color="secondary" />
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
    </Row>
  );
}

export function InputStatus(): ReactElement {
  const mediaButtons = useSetting("mediaButtons");
  const volumeKeys = useSetting("volumeKeys");
  const { status } = useStore(useServices().inputs.media.store);
  return (
    <Row style={styles.items}>
      {mediaButtons && <StatusItem icon="earbuds" label={MEDIA_LABELS[status]} />}
      {volumeKeys && <StatusItem icon="volume" label="Volume keys" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  items: { flexWrap: "wrap" },
});
