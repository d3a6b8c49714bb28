import type { WidgetContent, WidgetHost } from "@/device/widget";
import { getNumberStyle, type Core } from "@/services/core";
import type { Data, Mantra } from "@/services/database";
import { formatDay } from "@/services/dates";
import { formatExact } from "@/services/numbers";

/** Drawing the widget renders a bitmap, so changes are batched off the press path. */
const RENDER_DELAY_MS = 2000;

export function getWidgetMantra({ mantras, settings }: Data): Mantra | undefined {
  return settings.widgetMantraId === null ? undefined : mantras[settings.widgetMantraId];
}

export function getWidgetContent(core: Core): WidgetContent {
  const mantra = getWidgetMantra(core.database.store.getState());
  if (!mantra) return null;
  const today = core.environment.refreshToday();
  const style = getNumberStyle(core);
  return {
    mantraName: mantra.name,
    date: formatDay(today, "EEE, d MMM"),
    total: formatExact(core.counting.getLiveDayCount(today, mantra.id), style),
    step: formatExact(mantra.pressStep, style),
    isSaved: !core.counting.store.getState().hasUnsavedChanges,
  };
}

export function countWidgetTap(core: Core): void {
  const mantra = getWidgetMantra(core.database.store.getState());
  if (mantra) core.counting.addWidgetPress(mantra.id);
}

/** Keeps the widget up to date with changes made in the app. */
export function startWidgetUpdates(core: Core, host: WidgetHost): void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function renderWidget(): void {
    clearTimeout(timer);
    timer = undefined;
    host.render(getWidgetContent(core)).catch(core.notices.reportError);
  }

  function scheduleRender(): void {
    timer ??= setTimeout(renderWidget, RENDER_DELAY_MS);
  }

  for (const store of [core.counting.store, core.database.store, core.environment.store]) {
    store.subscribe(scheduleRender);
  }
  // Timers stop in the background, which is when the widget becomes visible.
  core.device.system.onForegroundChange(renderWidget);
}
