import { createStore, type StoreApi } from "zustand/vanilla";

import { StorageWriteError } from "@/services/database";

const NOTICE_DURATION_MS = 5000;

interface Notice {
  message: string;
  tone: "info" | "error";
}

/** Short messages for the toast. Services use it to report failures that have no caller. */
export interface Notices {
  store: StoreApi<{ notice: Notice | null }>;
  showInfo(message: string): void;
  showError(message: string): void;
  /** Shows the user-facing message for a caught `error`. */
  reportError(error: unknown): void;
}

export function createNotices(): Notices {
  const store = createStore<{ notice: Notice | null }>(() => ({ notice: null }));
  let timer: ReturnType<typeof setTimeout> | undefined;

  function showNotice(notice: Notice): void {
    store.setState({ notice });
    clearTimeout(timer);
    timer = setTimeout(() => store.setState({ notice: null }), NOTICE_DURATION_MS);
  }

  const showError = (message: string): void => showNotice({ message, tone: "error" });

  return {
    store,
    showError,
    showInfo: (message) => showNotice({ message, tone: "info" }),
    reportError(error) {
      if (error instanceof StorageWriteError) {
        showError("Not saved: this phone is out of space. Free some and try again.");
        return;
      }
      console.error(error);
      showError("That did not work. Please try again.");
    },
  };
}
