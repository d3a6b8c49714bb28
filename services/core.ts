import type { Device } from "@/device";

import type { Database } from "./database";
import type { Environment } from "./environment";
import type { Notices } from "./notices";

/** What every service is built on. */
export interface Core {
  device: Device;
  database: Database;
  environment: Environment;
  notices: Notices;
}
