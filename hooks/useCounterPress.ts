import { useEffect, useEffectEvent } from "react";

import type { CounterPressEvent } from "@/services/counting";

import { useServices } from "./useServices";

export function useCounterPress(listener: (event: CounterPressEvent) => void): void {
  const { events } = useServices().counting;
  const onPress = useEffectEvent(listener);
  useEffect(() => {
    const handlePress = (event: CounterPressEvent): void => onPress(event);
    events.on("press", handlePress);
    return () => events.off("press", handlePress);
  }, [events]);
}
