import { createServices, type Services } from "@/services";

import { createBrowserDevice } from "./stand-ins";

let services: Services | undefined;

export function getServices(): Services {
  return (services ??= createServices(createBrowserDevice()));
}
