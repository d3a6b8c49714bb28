import { writeFileSync } from "node:fs";

function formatValue(value: unknown): string {
  if (!Array.isArray(value) || typeof value[0] !== "object") return JSON.stringify(value);
  return `[\n${value.map((item) => JSON.stringify(item)).join(",\n")}\n]`;
}

/** Writes one record per line, so that a diff shows which records changed. */
export function writeJson(path: string, data: object): void {
  const formatEntry = ([key, value]: [string, unknown]): string => `"${key}":${formatValue(value)}`;
  const json = Array.isArray(data)
    ? formatValue(data)
    : `{\n${Object.entries(data).map(formatEntry).join(",\n")}\n}`;
  writeFileSync(path, `${json}\n`);
  console.log(`Wrote ${path}`);
}
