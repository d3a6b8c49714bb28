import { useContext } from "react";

import { ServicesContext } from "@/providers/contexts";
import type { Services } from "@/services";

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error("useServices requires a ServicesContext provider");
  return services;
}
