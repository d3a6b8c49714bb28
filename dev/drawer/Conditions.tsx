import type { ReactElement } from "react";
import { useStore } from "zustand";

import { ListGroup, SwitchRow } from "@/components/ui";

import { simulator, type SimulatorState } from "../simulator";

const CONDITIONS: { key: keyof SimulatorState; title: string }[] = [
  { key: "isLocked", title: "Locked" },
  { key: "isInCall", title: "Phone call" },
  { key: "isStorageFull", title: "Storage full" },
  { key: "arePermissionsDenied", title: "Deny permissions" },
  { key: "isMediaSessionBlocked", title: "Block the media session" },
  { key: "hasLargeText", title: "200% text" },
];

export function Conditions(): ReactElement {
  const state = useStore(simulator);
  return (
    <ListGroup title="Conditions">
      {CONDITIONS.map(({ key, title }) => (
        <SwitchRow
          key={key}
          title={title}
          isOn={state[key]}
          onChange={(isOn) => simulator.setState({ [key]: isOn })}
        />
      ))}
    </ListGroup>
  );
}
