import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";

import { ListGroup, ListRow, RadioRow, Sheet } from "@/components/ui";
import { useLocation } from "@/hooks/useLocation";
import { useSetting, useUpdateSettings } from "@/hooks/useSettings";
import type { Tradition } from "@/services/panchanga";

const TRADITIONS: { value: Tradition; name: string; description: string }[] = [
  { value: "smarta", name: "Smarta", description: "The dates that most households keep" },
  {
    value: "vaishnava",
    name: "Vaishnava",
    description: "Fasts a day later when Dashami lasts into the dawn",
  },
  { value: "iskcon", name: "ISKCON", description: "Vaishnava dates, with the Mahadvadashi fasts" },
];

/** The two settings that decide on which day an observance falls. */
export function CalendarSettings(): ReactElement {
  const router = useRouter();
  const location = useLocation();
  const tradition = useSetting("tradition");
  const updateSettings = useUpdateSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectTradition(value: Tradition): void {
    updateSettings({ tradition: value });
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListGroup
        title="Place and tradition"
        footer="Sunrise at your place and your tradition decide the day of a fast."
      >
        <ListRow
          icon="location"
          title="Place"
          value={location.name}
          onPress={() => router.navigate("/edit/location")}
        />
        <ListRow
          icon="calendar"
          title="Tradition"
          value={TRADITIONS.find(({ value }) => value === tradition)?.name}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      {isSheetOpen && (
        <Sheet title="Tradition" onClose={() => setIsSheetOpen(false)}>
          <ListGroup footer="This can move Ekadashi, Janmashtami and Rama Navami by a day.">
            {TRADITIONS.map(({ value, name, description }) => (
              <RadioRow
                key={value}
                isSelected={value === tradition}
                title={name}
                subtitle={description}
                onPress={() => selectTradition(value)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
