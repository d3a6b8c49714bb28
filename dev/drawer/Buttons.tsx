import type { ReactElement } from "react";
import { useStore } from "zustand";

import { ListGroup, ListRow } from "@/components/ui";

import { outputs, volume } from "../stand-ins";
import { emitMediaEvent, pressMediaButton } from "../stand-ins/media-session";

export function Buttons(): ReactElement {
  const { lastHaptic, isKeptAwake } = useStore(outputs);
  return (
    <ListGroup
      title="Buttons"
      footer={`Last vibration: ${lastHaptic ?? "none"}. Screen: ${isKeptAwake ? "kept awake" : "may sleep"}.`}
    >
      <ListRow
        icon="earbuds"
        title="Earbud press"
        value="M"
        accessory={null}
        onPress={() => pressMediaButton("toggle")}
      />
      <ListRow
        icon="skip"
        title="Next press"
        accessory={null}
        onPress={() => pressMediaButton("next")}
      />
      <ListRow
        icon="volume"
        title="Volume press"
        value="↑"
        accessory={null}
        onPress={() => volume.pressKey(1)}
      />
      <ListRow
        icon="close"
        title="Unplug earbuds"
        accessory={null}
        onPress={() => emitMediaEvent({ type: "outputDisconnected" })}
      />
    </ListGroup>
  );
}
