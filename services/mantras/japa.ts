import type { Core } from "@/services/core";
import type { CountingState } from "@/services/counting";
import { tryWrite, type Session } from "@/services/database";

/** Returns the session outside a routine that was interrupted, or that outlived its screen. */
export function findContinuableSession({
  activeSession,
  resumableSession,
  journalSessions,
}: CountingState): Session | undefined {
  const session = resumableSession ?? journalSessions.find(({ id }) => id === activeSession?.id);
  return session?.routineRunId === null ? session : undefined;
}

/** Opens a session of `mantraId`, continuing today's unended one if there is one. */
export function startJapa({ database, counting }: Core, mantraId: string): void {
  const continuable = findContinuableSession(counting.store.getState());
  if (continuable?.mantraId === mantraId) {
    counting.openSession({ mantraId, sessionId: continuable.id });
  } else {
    counting.endSession();
    counting.openSession({ mantraId });
  }
  if (database.store.getState().settings.lastMantraId !== mantraId) {
    // Counting must start on a full disk too.
    tryWrite(() => database.commit({ settings: { lastMantraId: mantraId } }));
  }
}
