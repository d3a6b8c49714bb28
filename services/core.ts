import type { Device } from "@/device";

import type { Counting } from "./counting";
import type { Database } from "./database";
import type { Environment } from "./environment";
import type { Notices } from "./notices";
import { resolveNumberStyle, type NumberStyle } from "./numbers";

/** What every service is built on. */
export interface Core {
  device: Device;
  database: Database;
  environment: Environment;
  notices: Notices;
  counting: Counting;
}

export function getNumberStyle({ database, environment }: Core): NumberStyle {
  return resolveNumberStyle(
    database.store.getState().settings.numberFormat,
    environment.store.getState().regionCode,
  );
}
