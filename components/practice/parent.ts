export const PRACTICE_PARENT = { label: "Practice", href: "/practice" } as const;
