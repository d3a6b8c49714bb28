import type { ReactElement } from "react";
import type { Control } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import Sortable from "react-native-sortables";

import { AppText, FormTextField, Icon, IconButton, Panel, Row } from "@/components/ui";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { useStackedLayout } from "@/hooks/useDeviceUi";
import type { RoutineDraft, RoutineFormValues, StepDescription } from "@/services/routines";

interface StepEditorProps {
  control: Control<RoutineFormValues, unknown, RoutineDraft>;
  description: StepDescription;
  index: number;
  stepCount: number;
  onMove: (toIndex: number) => void;
  onRemove: () => void;
}

export function StepEditor({
  control,
  description,
  index,
  stepCount,
  onMove,
  onRemove,
}: StepEditorProps): ReactElement {
  const { title, unit } = description;
  const isStacked = useStackedLayout();
  return (
    <Panel style={styles.step}>
      <Row gap={0}>
        <View style={styles.fill}>
          <Sortable.Handle>
            <Row testID="step-handle" style={styles.handle}>
              <Icon name="dragHandle" color="secondary" />
              <AppText variant="headline">
                {index + 1}. {title}
              </AppText>
            </Row>
          </Sortable.Handle>
        </View>
        <IconButton icon="close" label={`Remove ${title}`} color="secondary" onPress={onRemove} />
      </Row>
      <Row gap={0} style={styles.controls}>
        <View style={[styles.target, isStacked && styles.fullWidth]}>
          <FormTextField
            control={control}
            name={`steps.${index}.target`}
            label={`How many ${unit}s`}
            inputMode="numeric"
          />
        </View>
        <IconButton
          icon="chevronUp"
          label={`Move ${title} up`}
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon="chevronDown"
          label={`Move ${title} down`}
          disabled={index === stepCount - 1}
          onPress={() => onMove(index + 1)}
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  step: { gap: 0, paddingTop: SPACING.xs, paddingRight: SPACING.xs },
  fill: { flex: 1 },
  handle: { minHeight: MIN_TOUCH_SIZE, marginLeft: -SPACING.xs },
  controls: { alignItems: "flex-end", flexWrap: "wrap" },
  target: { flexGrow: 1, flexBasis: 0, paddingRight: SPACING.md },
  fullWidth: { flexBasis: "100%" },
});
