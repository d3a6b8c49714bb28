/** The time at which tests start: a Thursday morning in India. */
export const NOW = new Date("2027-01-07T08:00:00+05:30");
export const TODAY = "2027-01-07";
export const YESTERDAY = "2027-01-06";
