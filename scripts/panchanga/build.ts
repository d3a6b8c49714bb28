import { MakeTime, type AstroTime } from "astronomy-engine";

import { REFERENCE_LOCATION } from "@/services/database";
import { FIRST_COVERED_DAY, LAST_COVERED_DAY } from "@/services/panchanga/coverage";
import type { EphemerisTables } from "@/services/panchanga/types";

import { listLunarEclipses, listSolarEclipses } from "./eclipses";
import {
  getSegmentIndex,
  listSegmentStarts,
  NAKSHATRA_CYCLE,
  SIGN_CYCLE,
  TITHI_CYCLE,
  toEpochSeconds,
} from "./longitudes";
import { computeSunTable } from "./sun";
import { writeJson } from "./write-json";

/** Rules for the first and last covered days read tithis up to this far outside them. */
const MARGIN_DAYS = 10;

/**
 * Drik Panchang's tithi and nakshatra instants are a constant minute before the astronomical ones.
 * Following it keeps the observed day the same when a tithi changes within a minute of sunrise.
 */
const ALMANAC_LEAD_SECONDS = 60;

function toAlmanacSeconds(time: AstroTime): number {
  return toEpochSeconds(time) - ALMANAC_LEAD_SECONDS;
}

function computeEphemeris(): EphemerisTables {
  const start = MakeTime(new Date(FIRST_COVERED_DAY)).AddDays(-MARGIN_DAYS);
  const end = MakeTime(new Date(LAST_COVERED_DAY)).AddDays(MARGIN_DAYS);
  const tithiStarts = listSegmentStarts(TITHI_CYCLE, start, end);
  const newMoons = tithiStarts.filter((_, index) => index % TITHI_CYCLE.segmentCount === 0);
  return {
    tithiStarts: tithiStarts.map(toAlmanacSeconds),
    newMoonSigns: newMoons.map((time) => getSegmentIndex(SIGN_CYCLE, time)),
    nakshatraStarts: listSegmentStarts(NAKSHATRA_CYCLE, start, end).map(toAlmanacSeconds),
    signStarts: listSegmentStarts(SIGN_CYCLE, start, end).map(toEpochSeconds),
    sun: computeSunTable(start, end),
    lunarEclipses: listLunarEclipses(start, end),
    solarEclipses: listSolarEclipses(start, end),
  };
}

async function buildPanchanga(): Promise<void> {
  writeJson("assets/panchanga/ephemeris.json", computeEphemeris());
  // The rules import ephemeris.json, so they are loaded after it is written.
  const { createAlmanac } = await import("@/services/panchanga");
  const almanac = createAlmanac(REFERENCE_LOCATION, "smarta");
  writeJson(
    "assets/panchanga/observances.json",
    almanac.listObservances(FIRST_COVERED_DAY, LAST_COVERED_DAY),
  );
}

void buildPanchanga();
