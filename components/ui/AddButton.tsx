import { useRouter, type Href } from "expo-router";
import type { ReactElement } from "react";

import { IconButton } from "./IconButton";

/** The header button of a list screen that opens its editor. */
export function AddButton({ label, href }: { label: string; href: Href }): ReactElement {
  const router = useRouter();
  return (
    <IconButton
      icon="add"
      label={label}
      background="surface"
      onPress={() => router.navigate(href)}
    />
  );
}
