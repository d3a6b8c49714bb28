import mitt from "mitt";
import { createStore } from "zustand/vanilla";

import type { Core } from "@/services/core";
import { getDayCount, StorageWriteError, tryWrite, type Session } from "@/services/database";
import { toDayKey, toInstant } from "@/services/dates";
import { sumValues } from "@/services/numbers";

import { foldSessions, mergeJournal } from "./fold";
import { openJournal } from "./journal";
import { getMalaPosition } from "./mala";
import { isCounterSource, type CounterSource, type Press } from "./press";
import type { ActiveSession, Counting, CountingState } from "./types";

/** Widget taps less than this far apart belong to one session. */
const WIDGET_SESSION_GAP_MS = 10 * 60_000;

const SAVE_FAILED_MESSAGE =
  "Storage is full. Your count is kept and will be saved once there is space.";

type OpenSession = Omit<ActiveSession, "total" | "canUndo">;

export function createCounting({
  device,
  database,
  environment,
  notices,
}: Omit<Core, "counting">): Counting {
  const { clock, system } = device;
  const events: Counting["events"] = mitt();
  let generation = database.getGeneration();
  let journal = openJournal(device.storage.journal, database);
  let openSession: OpenSession | null = null;
  const store = createStore<CountingState>(() => buildState(true));

  function findResumableSession(): Session | null {
    if (openSession) return null;
    const entry = journal
      .listLatestEntries()
      .findLast(({ press }) => isCounterSource(press.source));
    if (!entry || entry.press.day !== toDayKey(clock.getTime())) return null;
    return entry.press.mantraId in database.store.getState().mantras ? entry.session : null;
  }

  function findRecentWidgetPress(): Press | undefined {
    const press = journal
      .listLatestEntries()
      .findLast((entry) => entry.press.source === "widget")?.press;
    return press && Math.abs(clock.getTime() - press.at) < WIDGET_SESSION_GAP_MS
      ? press
      : undefined;
  }

  function buildActiveSession(session: OpenSession): ActiveSession {
    const count = journal.getLatestEntry(session.id)?.session.count ?? 0;
    return { ...session, total: count + (session.step?.priorCount ?? 0), canUndo: count > 0 };
  }

  function buildState(isSaved: boolean): CountingState {
    return {
      activeSession: openSession && buildActiveSession(openSession),
      resumableSession: findResumableSession(),
      journalSessions: journal.listLatestEntries().map(({ session }) => session),
      hasUnsavedChanges: !isSaved,
    };
  }

  /** Writes the journal synchronously, and only then notifies subscribers. */
  function saveAndPublish(): void {
    const isSaved = journal.flush();
    if (!isSaved && !store.getState().hasUnsavedChanges) notices.showError(SAVE_FAILED_MESSAGE);
    store.setState(buildState(isSaved));
  }

  /** The one function through which every input counts. */
  function recordPress(
    fields: Omit<Press, "sequence" | "day" | "at">,
    at = clock.getTime(),
  ): Press {
    const press = journal.append({ ...fields, at, day: toDayKey(at) });
    saveAndPublish();
    return press;
  }

  function addPress(source: CounterSource): Press | null {
    const session = openSession;
    if (!session || session.isPaused) return null;
    const { id: sessionId, mantraId, step } = session;
    const { malaSize, pressStep } = database.store.getState().mantras[mantraId];
    const amount = source === "loop" ? 1 : pressStep;
    const routineStep = step && { runId: step.runId, stepIndex: step.stepIndex };
    const press = recordPress({ sessionId, mantraId, amount, source, routineStep });

    const { total } = buildActiveSession(session);
    events.emit("press", {
      press,
      total,
      isMalaComplete:
        getMalaPosition(total, malaSize).malaCount >
        getMalaPosition(total - amount, malaSize).malaCount,
      isStepComplete: step !== undefined && total >= step.target,
      isSaved: !store.getState().hasUnsavedChanges,
    });
    return press;
  }

  function removeLatestPress(sessionId: string): void {
    journal.removeLatestPress(sessionId);
    saveAndPublish();
  }

  // All sessions are folded together, so that one sequence number marks what history holds.
  function closeSessions(): void {
    openSession = null;
    const { journalSessions } = store.getState();
    try {
      if (journalSessions.length === 0) return;
      foldSessions(database, journalSessions, journal.getLastSequence());
      journal.clear();
    } finally {
      saveAndPublish();
    }
  }

  function closeIdleSessions(): void {
    if (openSession || findResumableSession() || findRecentWidgetPress()) saveAndPublish();
    else tryWrite(closeSessions);
  }

  database.store.subscribe(() => {
    if (generation === database.getGeneration()) return;
    generation = database.getGeneration();
    journal = openJournal(device.storage.journal, database);
    openSession = null;
    saveAndPublish();
  });
  environment.store.subscribe(closeIdleSessions);
  system.onForegroundChange(saveAndPublish);
  closeIdleSessions();

  return {
    store,
    events,
    addPress,
    closeSessions,
    endSession: () => void tryWrite(closeSessions),
    openSession({ mantraId, sessionId = system.createId(), step }) {
      openSession = { id: sessionId, mantraId, step, isPaused: false, openedAt: clock.getTime() };
      saveAndPublish();
    },
    setPaused(isPaused) {
      openSession = openSession && { ...openSession, isPaused };
      saveAndPublish();
    },
    undoPress() {
      if (openSession) removeLatestPress(openSession.id);
    },
    retractPress(press) {
      if (journal.getLatestEntry(press.sessionId)?.press === press)
        removeLatestPress(press.sessionId);
    },
    addWidgetPress(mantraId) {
      environment.refreshToday();
      const recentPress = findRecentWidgetPress();
      if (!recentPress) closeIdleSessions();
      const sessionId =
        recentPress?.mantraId === mantraId ? recentPress.sessionId : system.createId();
      const amount = database.store.getState().mantras[mantraId].pressStep;
      recordPress({ sessionId, mantraId, amount, source: "widget" });
    },
    addPastPractice({ mantraId, day, amount }) {
      const now = clock.getTime();
      const at = day === toDayKey(now) ? now : toInstant(day);
      const sessionId = system.createId();
      recordPress({ sessionId, mantraId, amount, source: "manual" }, at);
      if (store.getState().hasUnsavedChanges) {
        removeLatestPress(sessionId);
        throw new StorageWriteError(sessionId, "The journal has unsaved changes");
      }
      closeIdleSessions();
    },
    retrySave() {
      saveAndPublish();
      if (store.getState().hasUnsavedChanges) notices.showError(SAVE_FAILED_MESSAGE);
    },
    getLiveData: () => mergeJournal(database.store.getState(), store.getState().journalSessions),
    getLiveDayCount(day, mantraId) {
      const journalCounts = store
        .getState()
        .journalSessions.filter(
          (session) => mantraId === undefined || session.mantraId === mantraId,
        )
        .map(({ dayCounts }) => dayCounts[day] ?? 0);
      return (
        getDayCount(database.store.getState().totals, day, mantraId) + sumValues(journalCounts)
      );
    },
  };
}
