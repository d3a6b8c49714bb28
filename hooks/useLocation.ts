import {
  formatTimeZone,
  getActiveLocation,
  getLocationName,
  getLocationStatus,
  haveSameOffsets,
  type Location,
  type LocationStatus,
} from "@/services/locations";

import { useEnvironment } from "./useEnvironment";
import { useServices } from "./useServices";
import { useSetting } from "./useSettings";

interface ActiveLocation {
  location: Location;
  name: string;
  status: LocationStatus;
  /** The zone in which times are shown, such as "London time"; null when it is the location's. */
  deviceZoneName: string | null;
  /** Stores `location` as confirmed. Throws StorageWriteError. */
  saveLocation(location: Location): void;
}

export function useLocation(): ActiveLocation {
  const { database } = useServices();
  const settings = {
    location: useSetting("location"),
    locationConfirmedInZone: useSetting("locationConfirmedInZone"),
  };
  const { timeZone } = useEnvironment();
  const location = getActiveLocation(settings, timeZone);
  return {
    location,
    name: getLocationName(location),
    status: getLocationStatus(settings, timeZone),
    deviceZoneName: haveSameOffsets(location.tz, timeZone) ? null : formatTimeZone(timeZone),
    saveLocation: (chosen) =>
      database.commit({ settings: { location: chosen, locationConfirmedInZone: timeZone } }),
  };
}
