export const SETTINGS_PARENT = { label: "Settings", href: "/settings" } as const;
