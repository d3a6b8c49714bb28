import { getNumberStyle, type Core } from "@/services/core";
import { getMalaPosition } from "@/services/counting";
import { formatExact, formatQuantity } from "@/services/numbers";

/** Returns the count for the lock screen. It never names the mantra, which may be secret. */
export function getLockScreenCaption(core: Core): string {
  const { activeSession } = core.counting.store.getState();
  const { mantras } = core.database.store.getState();
  const mantra = activeSession && mantras[activeSession.mantraId];
  if (!mantra) return "Japa";

  const style = getNumberStyle(core);
  const { malaCount } = getMalaPosition(activeSession.total, mantra.malaSize);
  const caption = `${formatExact(activeSession.total, style)} counted · ${formatQuantity(malaCount, "mala", style)}`;
  return activeSession.isPaused ? `Paused · ${caption}` : caption;
}
