import { volume } from "./stand-ins";
import { pressMediaButton } from "./stand-ins/media-session";

/** Binds M to the earbud button and the up and down arrows to the volume keys. */
export function registerKeyboardShortcuts(): void {
  window.addEventListener("keydown", ({ key, target, repeat }) => {
    if (repeat || target instanceof HTMLInputElement) return;
    if (key.toLowerCase() === "m") pressMediaButton("toggle");
    if (key === "ArrowUp") volume.pressKey(1);
    if (key === "ArrowDown") volume.pressKey(-1);
  });
}
