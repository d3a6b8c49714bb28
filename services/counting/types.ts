import type { Emitter } from "mitt";
import type { StoreApi } from "zustand/vanilla";

import type { Data, Session } from "@/services/database";
import type { DayKey } from "@/services/dates";

import type { CounterSource, Press } from "./press";

/** The routine step that a session counts towards. */
export interface SessionStep {
  runId: string;
  stepIndex: number;
  target: number;
  /** What earlier sessions counted towards this step. */
  priorCount: number;
}

export interface ActiveSession {
  id: string;
  mantraId: string;
  /** The figure on the ring: this session's count plus the step's `priorCount`. */
  total: number;
  canUndo: boolean;
  isPaused: boolean;
  openedAt: number;
  step?: SessionStep;
}

export interface CountingState {
  activeSession: ActiveSession | null;
  /** Today's counter session that was interrupted without being ended. */
  resumableSession: Session | null;
  /** Every session that is not in history yet, the active one included. */
  journalSessions: Session[];
  hasUnsavedChanges: boolean;
}

export interface CounterPressEvent {
  press: Press;
  total: number;
  isMalaComplete: boolean;
  isStepComplete: boolean;
  isSaved: boolean;
}

export interface Counting {
  store: StoreApi<CountingState>;
  events: Emitter<{ press: CounterPressEvent }>;
  /** Makes a session active: a new one, or the journal session `sessionId`. */
  openSession(options: { mantraId: string; sessionId?: string; step?: SessionStep }): void;
  /** Leaves the counter. Presses that history cannot take yet stay in the journal. */
  endSession(): void;
  /** As `endSession`, but throws StorageWriteError unless history now holds every press. */
  closeSessions(): void;
  setPaused(isPaused: boolean): void;
  /** Counts towards the active session. Returns null when there is none or it is paused. */
  addPress(source: CounterSource): Press | null;
  /** Removes the newest press of the active session. */
  undoPress(): void;
  /** Removes `press` if it is still the newest of its session. */
  retractPress(press: Press): void;
  addWidgetPress(mantraId: string): void;
  /** Throws StorageWriteError and adds nothing if the entry cannot be stored. */
  addPastPractice(entry: { mantraId: string; day: DayKey; amount: number }): void;
  retrySave(): void;
  /** Returns history plus journal. Its cost grows with history, so keep it off the press path. */
  getLiveData(): Data;
  /** Returns history plus journal for one day, in constant time. */
  getLiveDayCount(day: DayKey, mantraId?: string): number;
}
