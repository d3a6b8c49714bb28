import { useDeferredValue, type ReactNode } from "react";

/** For content below the first screenful: renders it after the rest, without blocking touches. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
