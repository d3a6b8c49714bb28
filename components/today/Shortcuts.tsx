import { useRouter, type Href } from "expo-router";
import type { ReactElement } from "react";

import { AppText, Columns, Icon, Panel, Row, type IconName } from "@/components/ui";

const SHORTCUTS: { label: string; icon: IconName; href: Href }[] = [
  { label: "Routines", icon: "routine", href: "/practice/routines" },
  { label: "Calendar", icon: "calendar", href: "/calendar" },
];

export function Shortcuts(): ReactElement {
  const router = useRouter();
  return (
    <Columns>
      {SHORTCUTS.map(({ label, icon, href }) => (
        <Panel
          key={label}
          onPress={() => router.navigate(href, { withAnchor: href !== "/calendar" })}
        >
          <Row>
            <Icon name={icon} />
            <AppText variant="headline">{label}</AppText>
          </Row>
        </Panel>
      ))}
    </Columns>
  );
}
