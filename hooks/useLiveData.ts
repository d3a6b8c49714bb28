import { useIsFocused } from "expo-router";
import { useState, useSyncExternalStore } from "react";
import type { StoreApi } from "zustand";

import { mergeJournal, type CountingState } from "@/services/counting";
import type { Data } from "@/services/database";

import { useServices } from "./useServices";

/** Follows `store` only while the screen is focused, so screens under the counter cost a press nothing. */
function useStateWhileFocused<State>(store: StoreApi<State>): State {
  const isFocused = useIsFocused();
  const [retainedState, setRetainedState] = useState(store.getState);
  const state = useSyncExternalStore(store.subscribe, () =>
    isFocused ? store.getState() : retainedState,
  );
  if (state !== retainedState) setRetainedState(state);
  return state;
}

export function useCountingState(): CountingState {
  return useStateWhileFocused(useServices().counting.store);
}

/** Returns history plus the journal's presses. */
export function useLiveData(): Data {
  return mergeJournal(
    useStateWhileFocused(useServices().database.store),
    useCountingState().journalSessions,
  );
}
