import { shallow } from "zustand/vanilla/shallow";

import { REFERENCE_LOCATION, type Settings } from "@/services/database";

import { findMainCity, hasPlausibleTimeZone } from "./time-zones";
import type { Location } from "./types";

type LocationSettings = Pick<Settings, "location" | "locationConfirmedInZone">;

export type LocationStatus = "confirmed" | "unconfirmed" | "deviceZoneChanged" | "invalidZone";

/** Returns the location that decides the days: the user's, or until then the device zone's city. */
export function getActiveLocation(settings: LocationSettings, deviceZone: string): Location {
  const isDefault =
    settings.locationConfirmedInZone === null && shallow(settings.location, REFERENCE_LOCATION);
  return isDefault ? (findMainCity(deviceZone) ?? settings.location) : settings.location;
}

/** Two names of one zone, such as Asia/Calcutta and Asia/Kolkata, share a main city. */
function isSameZone(firstZone: string, secondZone: string): boolean {
  return (findMainCity(firstZone) ?? firstZone) === (findMainCity(secondZone) ?? secondZone);
}

export function getLocationStatus(settings: LocationSettings, deviceZone: string): LocationStatus {
  if (!hasPlausibleTimeZone(settings.location)) return "invalidZone";
  if (settings.locationConfirmedInZone === null) return "unconfirmed";
  return isSameZone(settings.locationConfirmedInZone, deviceZone)
    ? "confirmed"
    : "deviceZoneChanged";
}
