import { useEffect } from "react";

import type { KeyCaptureProps } from "@/device/ui";

import { simulator } from "../simulator";

/** Takes Enter and Space from the focused element, unless the user reached it with Tab. */
export function BrowserKeyCapture({ onKey }: KeyCaptureProps): null {
  useEffect(() => {
    let hasTabbed = false;

    function handleKeyDown(event: KeyboardEvent): void {
      if (event.key === "Tab") hasTabbed = true;
      if (hasTabbed || (event.key !== "Enter" && event.key !== " ")) return;
      event.preventDefault();
      event.stopPropagation();
      if (!event.repeat && !simulator.getState().isLocked) onKey();
    }

    const controller = new AbortController();
    const options = { capture: true, signal: controller.signal };
    window.addEventListener("keydown", handleKeyDown, options);
    window.addEventListener("pointerdown", () => (hasTabbed = false), options);
    return () => controller.abort();
  }, [onKey]);
  return null;
}
